import { Glyph, type GlyphName } from "@/ui/Glyph";
import { RADIUS } from "@/ui/layout";
import { type Tone, usePalette } from "@/ui/palette";
import { Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const KINDS = {
  note: { fill: "accentWash", ink: "accent", glyph: "information-circle-outline" },
  expiry: { fill: "expiryWash", ink: "expiry", glyph: "time-outline" },
  problem: { fill: "dangerWash", ink: "danger", glyph: "alert-circle-outline" },
} satisfies Record<string, { fill: Tone; ink: Tone; glyph: GlyphName }>;

type Props = { kind?: keyof typeof KINDS; title?: string; children: string | null | undefined };

/** Draws nothing without a message. */
export function Callout({ kind = "note", title, children }: Props): ReactNode {
  const palette = usePalette();
  if (!children) return null;
  const { fill, ink, glyph } = KINDS[kind];
  return (
    <View
      accessible
      role={kind === "note" ? "status" : "alert"}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: palette[fill] }]}
    >
      <Glyph name={glyph} size={20} tone={ink} />
      <View style={styles.text}>
        {title !== undefined && (
          <Txt size="small" bold tone={ink}>
            {title}
          </Txt>
        )}
        <Txt size="small">{children}</Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: 10, padding: 12, borderRadius: RADIUS },
  text: { flex: 1, gap: 2 },
});
