import { type Tone, usePalette } from "@/ui/palette";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { label: string; fraction: number; tone?: Tone };

export function Meter({ label, fraction, tone = "accent" }: Props): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, styles.track, { backgroundColor: palette.rule }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  track: { marginVertical: 6 },
});
