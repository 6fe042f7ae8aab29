import type { Proposal } from "@/corrections/proposal";
import type { TankScope } from "@/corrections/scope";
import { deriveIn } from "@/kits/conversion";
import type { Unit } from "@/measures/units";
import { markOf } from "@/series/chartLayout";
import { Axes, type Pen, PenSample, Stroke } from "@/series/components/chartParts";
import { frameFor } from "@/series/plot";
import { Across } from "@/ui/layout";
import { useColumnWidth } from "@/ui/Page";
import { Aside } from "@/ui/Txt";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

const OLD: Pen = { tone: "outline", dash: "4 4" };
const NEW: Pen = { tone: "accent" };

type Props = { proposal: Proposal; tank: TankScope; unit: Unit };

/** The old and new lines on one small chart. */
export function Sketch({ proposal, tank: { sketch, first, latest }, unit }: Props): ReactNode {
  const size = { width: useColumnWidth(), height: 140 };
  const sides = [
    { name: "Now", kit: proposal.scope.source, pen: OLD },
    { name: "After", kit: proposal.target, pen: NEW },
  ];
  const values = sides.flatMap(({ kit }) =>
    sketch.map(({ rawCount }) => deriveIn(unit, kit, rawCount)),
  );
  const frame = frameFor(size, first, latest, values, 16);
  return (
    <View accessible role="img" aria-label="Chart of the values now and after">
      <Svg {...size}>
        <Axes frame={frame} />
        {sides.map(({ name, kit, pen }) => (
          <Stroke
            key={name}
            pen={pen}
            spots={sketch.map((point) => markOf(point, kit, unit, frame))}
          />
        ))}
      </Svg>
      <Across style={styles.legend}>
        {sides.map(({ name, pen }) => (
          <Fragment key={name}>
            <PenSample pen={pen} />
            <Aside>{name}</Aside>
          </Fragment>
        ))}
      </Across>
    </View>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: "center", paddingBottom: 12 } });
