import { Pile, RADIUS } from "@/ui/layout";
import { usePalette } from "@/ui/palette";
import { Aside } from "@/ui/Txt";
import { Children, type ReactNode, isValidElement } from "react";
import { StyleSheet, View } from "react-native";

type Props = { title?: string; footnote?: string; children: ReactNode };

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Aside role="heading" aria-level={2} bold style={styles.margin}>
      {children}
    </Aside>
  );
}

type SlotProps = { first: boolean; last: boolean; listed?: boolean; children: ReactNode };

/** One row's slice of a group's card, for a list that draws its rows one by one. */
export function GroupSlot({ first, last, listed, children }: SlotProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      role={listed ? "listitem" : undefined}
      style={[{ backgroundColor: palette.card }, first && styles.first, last && styles.last]}
    >
      {!first && <View style={[styles.rule, { backgroundColor: palette.rule }]} />}
      {children}
    </View>
  );
}

/** Rows on one card. With a title it is a list of that name. */
export function Group({ title, footnote, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Pile gap={8}>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      <View role={title ? "list" : undefined} aria-label={title}>
        {rows.map((row, at) => (
          <GroupSlot key={row.key} first={at === 0} last={at === rows.length - 1} listed={!!title}>
            {row}
          </GroupSlot>
        ))}
      </View>
      {footnote !== undefined && <Aside style={styles.margin}>{footnote}</Aside>}
    </Pile>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: 16 },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  rule: { height: 1, marginLeft: 16 },
});
