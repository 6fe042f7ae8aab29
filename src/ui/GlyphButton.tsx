import { Glyph, type GlyphName } from "@/ui/Glyph";
import { usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

type Props = {
  label: string;
  glyph: GlyphName;
  onPress: () => void;
  look?: "bare" | "soft" | "filled";
  size?: number;
  disabled?: boolean;
};

export function GlyphButton({
  label,
  glyph,
  look = "bare",
  size = 44,
  ...touch
}: Props): ReactNode {
  const palette = usePalette();
  const backgroundColor = { bare: undefined, soft: palette.accentWash, filled: palette.accent }[
    look
  ];
  return (
    <Touch
      {...touch}
      aria-label={label}
      style={[styles.round, { width: size, height: size, backgroundColor }]}
    >
      <Glyph name={glyph} size={size / 2} tone={look === "filled" ? "onAccent" : "accent"} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: "center", justifyContent: "center", borderRadius: 40 },
});
