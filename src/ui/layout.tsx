import { usePalette } from "@/ui/palette";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const RADIUS = 14;

type Props = ViewProps & { gap?: number };

/** Children from top to bottom. */
export function Pile({ gap = 12, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap }, style]} />;
}

/** Children side by side, wrapping when large text leaves no room. */
export function Across({ gap = 8, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[styles.across, { gap }, style]} />;
}

export function Panel({ style, ...rest }: Props): ReactNode {
  return <Pile {...rest} style={[styles.panel, { backgroundColor: usePalette().card }, style]} />;
}

const styles = StyleSheet.create({
  across: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  panel: { borderRadius: RADIUS, padding: 16 },
});
