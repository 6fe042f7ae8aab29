import { Children, type ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

type Props = { least?: number; children: ReactNode };

/** Fields side by side in equal widths, or one under the other when text is large. */
export function Columns({ least = 136, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis: least * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  column: { flexGrow: 1, flexShrink: 1 },
});
