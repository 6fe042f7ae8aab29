import { Group } from "@/ui/Group";
import { Row } from "@/ui/Row";
import { type ReactNode, useState } from "react";

const PAGE = 100;

type Props<Item> = {
  title: string;
  footnote?: string;
  /** Oldest first. */
  items: readonly Item[];
  /** How many to draw at first. */
  newest: number;
  children: (item: Item) => ReactNode;
};

/** A group that draws its newest rows, and older ones on demand. */
export function PagedGroup<Item>({ items, newest, children, ...group }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(newest);
  const hidden = items.length - shown;
  return (
    <Group {...group}>
      {items.slice(-shown).reverse().map(children)}
      {hidden > 0 && (
        <Row
          glyph="chevron-down"
          title={`Show ${Math.min(hidden, PAGE)} more`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Group>
  );
}
