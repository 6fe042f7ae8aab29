import type { Kit } from "@/kits/kit";
import { counted } from "@/measures/numbers";
import type { Unit } from "@/measures/units";
import { layOutChart, markOf } from "@/series/chartLayout";
import { ScrubCard } from "@/series/components/ScrubCard";
import { ScrubHandle } from "@/series/components/ScrubHandle";
import { SeriesDrawing } from "@/series/components/SeriesDrawing";
import type { LotChange } from "@/series/lotSteps";
import type { Point } from "@/series/points";
import { type Series, reagentOf } from "@/series/series";
import { GlyphButton } from "@/ui/GlyphButton";
import { RADIUS } from "@/ui/layout";
import { useColumnWidth } from "@/ui/Page";
import { usePalette } from "@/ui/palette";
import { Aside } from "@/ui/Txt";
import { bisector } from "d3-array";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

const byTime = bisector((point: Point) => point.takenAt);

/** Where the chosen reading stands now, or the latest if it is no longer shown. */
function placeOf(points: Point[], chosen: Point | undefined): number {
  if (!chosen) return points.length - 1;
  const end = byTime.right(points, chosen.takenAt);
  for (let at = byTime.left(points, chosen.takenAt); at < end; at++) {
    if (points[at]?.id === chosen.id) return at;
  }
  return points.length - 1;
}

type Props = { series: Series; changes: LotChange[]; kits: Kit[]; unit: Unit };

/** The card sits above the chart, where the finger does not cover it. */
export function ScrubChart({ series, changes, kits, unit }: Props): ReactNode {
  const palette = usePalette();
  const width = useColumnWidth();
  const height = Math.max(220, Math.round(useWindowDimensions().height * 0.36));
  const layout = useMemo(
    () => layOutChart(series, changes, unit, { width, height }),
    [series, changes, unit, width, height],
  );
  const [chosen, setChosen] = useState<Point>();

  const { points } = series;
  const place = placeOf(points, chosen);
  const point = points[place];
  if (!layout || !point) return null;
  const reagent = reagentOf(series, point);
  const shaded = layout.shades.length > 0;
  const summary = `Chart of ${counted(points.length, "reading")}, ${counted(changes.length, "lot change")}`;

  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <ScrubCard point={point} reagent={reagent} unit={unit} />
      <View accessible role="img" aria-label={summary}>
        <SeriesDrawing layout={layout} kits={kits} />
        <ScrubHandle
          layout={layout}
          mark={markOf(point, reagent.kit, unit, layout.frame)}
          onScrub={setChosen}
        />
      </View>
      <View style={styles.steps}>
        <GlyphButton
          label="Previous reading"
          glyph="chevron-back"
          look="soft"
          disabled={place === 0}
          onPress={() => setChosen(points[place - 1])}
        />
        <View style={styles.legend}>
          <Aside centred>{`${place + 1} of ${points.length}`}</Aside>
          {shaded && <Aside centred>Grey: expired reagent</Aside>}
        </View>
        <GlyphButton
          label="Next reading"
          glyph="chevron-forward"
          look="soft"
          disabled={place === points.length - 1}
          onPress={() => setChosen(points[place + 1])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS },
  steps: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12, paddingBottom: 12 },
  legend: { flex: 1 },
});
