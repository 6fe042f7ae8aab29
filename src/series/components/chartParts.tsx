import { type Frame, LABEL_SIZE, type Spot, dotsPath, linePath } from "@/series/plot";
import { REGULAR } from "@/ui/fonts";
import { type Tone, usePalette } from "@/ui/palette";
import type { ReactNode } from "react";
import Svg, { Path, Text } from "react-native-svg";

export type Pen = { tone: Tone; dash?: string };

const TONES = ["accent", "secondKit", "thirdKit", "quiet"] as const;
const DASHES = [undefined, "7 5", "1 5", "10 5 1 5", "14 6"];
const MOST_DOTS = 100;

/** The nth line's look. Lines differ in dash as well as colour. */
export function penFor(place: number): Pen {
  return { tone: TONES[place % TONES.length] ?? "accent", dash: DASHES[place % DASHES.length] };
}

export function Stroke({ spots, pen }: { spots: readonly Spot[]; pen: Pen }): ReactNode {
  const look = { stroke: usePalette()[pen.tone], fill: "none", strokeLinecap: "round" } as const;
  const sparse = spots.length <= MOST_DOTS;
  return (
    <>
      <Path
        {...look}
        d={linePath(spots)}
        strokeWidth={sparse ? 2 : 1.25}
        strokeLinejoin="round"
        strokeDasharray={pen.dash}
      />
      {sparse && <Path {...look} d={dotsPath(spots)} strokeWidth={spots.length > 30 ? 4.5 : 7} />}
    </>
  );
}

/** A sample of a line, for a legend. */
export function PenSample({ pen }: { pen: Pen }): ReactNode {
  const stroke = usePalette()[pen.tone];
  return (
    <Svg width={24} height={8} aria-hidden>
      <Path
        d="M2 4H22"
        stroke={stroke}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={pen.dash}
      />
    </Svg>
  );
}

type LabelProps = Spot & { anchor: "start" | "middle" | "end"; tone?: Tone; children: string };

export function ChartLabel({ anchor, tone = "quiet", ...label }: LabelProps): ReactNode {
  const fill = usePalette()[tone];
  return (
    <Text {...label} textAnchor={anchor} fill={fill} fontFamily={REGULAR} fontSize={LABEL_SIZE} />
  );
}

export function Axes({
  frame: { left, right, height, levels, ends },
}: {
  frame: Frame;
}): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Path d={levels.map(({ y }) => `M${left} ${y}H${right}`).join("")} stroke={palette.rule} />
      {levels.map(({ y, text }) => (
        <ChartLabel key={text} x={left - 6} y={y + 4} anchor="end">
          {text}
        </ChartLabel>
      ))}
      <ChartLabel x={left} y={height - 9} anchor="start">
        {ends[0]}
      </ChartLabel>
      {ends[1] !== ends[0] && (
        <ChartLabel x={right} y={height - 9} anchor="end">
          {ends[1]}
        </ChartLabel>
      )}
    </>
  );
}
