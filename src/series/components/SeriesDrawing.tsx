import type { Kit } from "@/kits/kit";
import type { ChartLayout } from "@/series/chartLayout";
import { Axes, ChartLabel, Stroke, penFor } from "@/series/components/chartParts";
import { usePalette } from "@/ui/palette";
import { type ReactNode, memo } from "react";
import Svg, { Path } from "react-native-svg";

type Props = { layout: ChartLayout; kits: Kit[] };

function upright(lines: ChartLayout["hairlines"], downTo: number): string {
  return lines.map(({ x, top }) => `M${x.toFixed(1)} ${top}V${downTo}`).join("");
}

function Drawing({ layout: { frame, lines, shades, hairlines, labels }, kits }: Props): ReactNode {
  const palette = usePalette();
  const { top, bottom } = frame;
  return (
    <Svg width={frame.width} height={frame.height}>
      {shades.length > 0 && (
        <Path
          testID="expired-shading"
          d={shades.map(({ from, to }) => `M${from} ${top}H${to}V${bottom}H${from}Z`).join("")}
          fill={palette.shade}
        />
      )}
      <Axes frame={frame} />
      {hairlines.length > 0 && (
        <Path
          testID="lot-hairlines"
          d={upright(hairlines, bottom)}
          stroke={palette.outline}
          // Years of bottles would otherwise paint over the shading.
          strokeWidth={Math.min(1, 20 / hairlines.length)}
        />
      )}
      {labels.length > 0 && (
        // A stem says which line a label belongs to.
        <Path
          d={upright(
            hairlines.filter((line) => line.top < top),
            top,
          )}
          stroke={palette.ink}
          strokeWidth={1.5}
        />
      )}
      {labels.map(({ text, ...spot }) => (
        <ChartLabel key={`${spot.x} ${spot.y}`} {...spot} anchor="middle" tone="ink">
          {text}
        </ChartLabel>
      ))}
      {lines.map(({ kit, marks }) => (
        <Stroke
          key={kit.id}
          spots={marks}
          pen={penFor(kits.findIndex(({ id }) => id === kit.id))}
        />
      ))}
    </Svg>
  );
}

/** Drawn once per layout. Scrubbing moves a handle over it and never redraws it. */
export const SeriesDrawing = memo(Drawing);
