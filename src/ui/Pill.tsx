import { Glyph, type GlyphName } from "@/ui/Glyph";
import { type Tone, usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

const LOOKS = {
  filled: { fill: "accent", ink: "onAccent" },
  soft: { fill: "accentWash", ink: "accent" },
  danger: { fill: "dangerWash", ink: "danger" },
} satisfies Record<string, { fill: Tone; ink: Tone }>;

type Props = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  glyph?: GlyphName;
  disabled?: boolean;
  /** Share a line with its neighbours. */
  grow?: boolean;
};

export function Pill({ label, onPress, look = "filled", glyph, disabled, grow }: Props): ReactNode {
  const palette = usePalette();
  const { fill, ink } = LOOKS[look];
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.pill, grow && styles.grow, { backgroundColor: palette[fill] }]}
    >
      {glyph && <Glyph name={glyph} size={20} tone={ink} />}
      <Txt bold centred tone={ink}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 52,
    maxWidth: "100%",
    borderRadius: 28,
    paddingVertical: 8,
    paddingHorizontal: 22,
  },
  grow: { flexGrow: 1 },
});
