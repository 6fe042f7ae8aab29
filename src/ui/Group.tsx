import { Pile, RADIUS } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Aside } from "@/ui/Txt";
import { Children, type ReactNode, isValidElement } from "react";
import { StyleSheet, View } from "react-native";

type Props = { title?: string; footnote?: string; children: ReactNode };

/** Rows on one card. With a title it is a list of that name. */
export function Group({ title, footnote, children }: Props): ReactNode {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Pile gap={8}>
      {title !== undefined && (
        <Aside role="heading" aria-level={2} bold style={styles.margin}>
          {title}
        </Aside>
      )}
      <View
        role={title ? "list" : undefined}
        aria-label={title}
        style={[styles.card, { backgroundColor: palette.card }]}
      >
        {rows.map((row, at) => (
          <View key={row.key} role={title ? "listitem" : undefined}>
            {at > 0 && <View style={[styles.rule, { backgroundColor: palette.rule }]} />}
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && <Aside style={styles.margin}>{footnote}</Aside>}
    </Pile>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: 16 },
  card: { borderRadius: RADIUS },
  rule: { height: 1, marginLeft: 16 },
});
