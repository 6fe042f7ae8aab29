import { cardCounts, deriveValue, nearestCount } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { countDecimals, formatCount } from "@/kits/wording";
import { formatFigure } from "@/measures/numbers";
import { asTyped, typedNumber } from "@/measures/typedNumbers";
import { quickCounts } from "@/readings/entryDraft";
import { Entry } from "@/ui/Field";
import { SEMIBOLD } from "@/ui/fonts";
import { GlyphButton } from "@/ui/GlyphButton";
import { Across, Pile, RADIUS } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const SIZE = 56;

type Props = {
  kit: Kit;
  text: string;
  onChange: (text: string) => void;
  lastCount: number | null;
  error: string | undefined;
};

type Offer = { count: number; face: string; name: string; between: boolean };

function offersOf(kit: Kit, lastCount: number | null): Offer[] {
  if (kit.colourSteps) {
    return cardCounts(kit).map((count) => {
      const face = formatFigure(deriveValue(kit, count));
      const between = !Number.isInteger(count);
      return {
        count,
        face,
        between,
        name: `${face} ${kit.unit}${between ? ", between colours" : ""}`,
      };
    });
  }
  return (lastCount === null ? [] : quickCounts(kit, lastCount)).map((count) => ({
    count,
    face: formatFigure(count, countDecimals(kit, count)),
    name: formatCount(kit, count),
    between: false,
  }));
}

export function CountControls({ kit, text, onChange, lastCount, error }: Props): ReactNode {
  const palette = usePalette();
  const typed = typedNumber.safeParse(text).data;

  function step(by: 1 | -1): void {
    const from = typed ?? lastCount;
    onChange(
      asTyped(nearestCount(kit, from === null ? kit.minCount : from + by * kit.stepIncrement)),
    );
  }

  return (
    <Pile gap={10}>
      {!kit.colourSteps && (
        <View style={styles.stepper}>
          <GlyphButton
            label="Lower"
            glyph="remove"
            look="soft"
            size={SIZE}
            onPress={() => step(-1)}
          />
          <Entry
            label="Count"
            placeholder={kit.countLabel}
            keypad="decimal"
            value={text}
            onChange={onChange}
            error={error}
            style={[styles.count, text !== "" && styles.typed]}
          />
          <GlyphButton label="Higher" glyph="add" look="soft" size={SIZE} onPress={() => step(1)} />
        </View>
      )}
      <Across gap={6}>
        {offersOf(kit, lastCount).map(({ count, face, name, between }) => {
          const chosen = count === typed;
          return (
            <Touch
              key={count}
              aria-label={name}
              accessibilityState={{ selected: chosen }}
              onPress={() => onChange(asTyped(count))}
              style={[
                styles.offer,
                kit.colourSteps && styles.swatch,
                between && styles.between,
                {
                  backgroundColor: chosen ? palette.accent : between ? undefined : palette.card,
                  borderColor: chosen || count === lastCount ? palette.accent : palette.rule,
                },
              ]}
            >
              <Txt bold={!between} tone={chosen ? "onAccent" : between ? "quiet" : "ink"}>
                {face}
              </Txt>
            </Touch>
          );
        })}
      </Across>
    </Pile>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 10 },
  count: { minHeight: SIZE, textAlign: "center" },
  typed: { fontFamily: SEMIBOLD, fontSize: 24 },
  offer: {
    flexGrow: 1,
    minHeight: SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  swatch: { flexGrow: 0, minWidth: "18%" },
  between: { borderStyle: "dashed" },
});
