import { REGULAR, SEMIBOLD } from "@/ui/fonts";
import { type Tone, usePalette } from "@/ui/palette";
import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

type Props = TextProps & {
  size?: "small" | "body" | "title" | "figure" | "hero";
  bold?: boolean;
  tone?: Tone;
  centred?: boolean;
};

export function Txt({
  size = "body",
  bold,
  tone = "ink",
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={size === "hero" ? 1.3 : undefined}
      {...rest}
      style={[
        styles.base,
        styles[size],
        bold && styles.bold,
        centred && styles.centred,
        { color: palette[tone] },
        style,
      ]}
    />
  );
}

/** Supporting text. */
export function Aside(props: Props): ReactNode {
  return <Txt size="small" tone="quiet" {...props} />;
}

const styles = StyleSheet.create({
  base: { fontFamily: REGULAR, flexShrink: 1, minWidth: 0 },
  small: { fontSize: 15 },
  body: { fontSize: 17 },
  title: { fontSize: 20, fontFamily: SEMIBOLD },
  figure: { fontSize: 28, fontFamily: SEMIBOLD, fontVariant: ["tabular-nums"] },
  hero: { fontSize: 52, fontFamily: SEMIBOLD, fontVariant: ["tabular-nums"], letterSpacing: -1 },
  bold: { fontFamily: SEMIBOLD },
  centred: { textAlign: "center" },
});
