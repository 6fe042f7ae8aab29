import { type Reagent, expiryTest } from "@/bottles/bottle";
import { formatCount, formatValue } from "@/kits/wording";
import { formatDay, formatMoment } from "@/measures/calendar";
import { formatFigure } from "@/measures/numbers";
import type { Unit } from "@/measures/units";
import { StoredPhoto } from "@/photos/components/StoredPhoto";
import { findReading } from "@/readings/readingStore";
import { rederivationOf } from "@/readings/rederived";
import { openReading } from "@/series/openReading";
import type { Point } from "@/series/points";
import { useLogQuery } from "@/storage/useLogQuery";
import { Glyph } from "@/ui/Glyph";
import { Touch } from "@/ui/Touch";
import { Aside, Txt } from "@/ui/Txt";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

type Props = { point: Point; reagent: Reagent; unit: Unit };

export function ScrubCard({ point, reagent: { bottle, kit }, unit }: Props): ReactNode {
  const { data: reading } = useLogQuery(["scrubbed", point.id], (sql) =>
    findReading(sql, point.id),
  );
  const rederived = reading && rederivationOf(reading, kit, unit);
  const expired = expiryTest(bottle)(point);
  const factor = kit.colourSteps ? "" : ` · factor ${formatFigure(kit.factorPerStep)}`;
  // It only grows, or the chart below would jump under the finger.
  const [minHeight, setMinHeight] = useState(0);

  return (
    <Touch
      testID="scrub-card"
      accessibilityHint="Opens the reading"
      aria-live="polite"
      onPress={() => openReading(point)}
      onLayout={({ nativeEvent }) =>
        setMinHeight((old) => Math.max(old, Math.floor(nativeEvent.layout.height)))
      }
      style={[styles.card, { minHeight }]}
    >
      <View style={styles.top}>
        <View style={styles.headline}>
          <Txt size="figure">{formatValue(kit, point.rawCount, unit)}</Txt>
          <Aside>{formatMoment(point)}</Aside>
        </View>
        {reading?.photoPath && (
          <StoredPhoto name={reading.photoPath} look="thumbnail" style={styles.photo} />
        )}
        <Glyph name="chevron-forward" size={18} tone="outline" />
      </View>
      <Aside tone="ink">{`${formatCount(kit, point.rawCount)}${factor}`}</Aside>
      <Aside tone="ink">{`${kit.name} · lot ${bottle.lot}`}</Aside>
      <Aside tone={expired ? "expiry" : "quiet"}>
        {`Opened ${formatDay(bottle.openedOn)} · ${expired ? "expired" : "expiry"} ${formatDay(bottle.expiresOn)}`}
      </Aside>
      {rederived && (
        <Aside bold tone="accent">
          {rederived.note}
        </Aside>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6 },
  top: { flexDirection: "row", alignItems: "center", gap: 8, marginBottom: 4 },
  headline: { flex: 1 },
  photo: { width: 50, height: 50, borderRadius: 8 },
});
