import type { Kit } from "@/kits/kit";
import type { Unit } from "@/measures/units";
import { PenSample, penFor } from "@/series/components/chartParts";
import { useWholeLines } from "@/series/hooks/useSeries";
import { formatPairing, pairingOf } from "@/series/kitOffset";
import type { SeriesKey } from "@/series/points";
import { Callout } from "@/ui/Callout";
import { Glyph } from "@/ui/Glyph";
import { Across } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";

type Props = { kits: Kit[]; hidden: string[]; onHide: (kitIds: string[]) => void };

export function KitChips({ kits, hidden, onHide }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Across>
      {kits.map(({ id, name }, place) => {
        const on = !hidden.includes(id);
        return (
          <Touch
            key={id}
            role="checkbox"
            aria-checked={on}
            aria-label={name}
            onPress={() => onHide(on ? [...hidden, id] : hidden.filter((other) => other !== id))}
            style={[
              styles.chip,
              { backgroundColor: on ? palette.card : undefined, borderColor: palette.rule },
            ]}
          >
            <PenSample pen={penFor(place)} />
            <Txt size="small" tone={on ? "ink" : "quiet"}>
              {name}
            </Txt>
            <Glyph name={on ? "checkmark" : "add"} size={16} />
          </Touch>
        );
      })}
    </Across>
  );
}

type BannerProps = { seriesKey: SeriesKey; hidden: string[]; unit: Unit };

/** Reads the whole series, so it may arrive after the chart. */
export function OffsetBanner({ seriesKey, hidden, unit }: BannerProps): ReactNode {
  const { data: lines, error } = useWholeLines(seriesKey);
  const text = useMemo(() => {
    if (!lines) return "Comparing the kits…";
    const [a, b, third] =
      lines.length > 2 ? lines.filter(({ kit }) => !hidden.includes(kit.id)) : lines;
    return a && b && !third
      ? formatPairing(pairingOf(a, b), unit)
      : "Leave two kits on to compare them.";
  }, [lines, hidden, unit]);
  return error ? <Callout kind="problem">{error.message}</Callout> : <Callout>{text}</Callout>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
  },
});
