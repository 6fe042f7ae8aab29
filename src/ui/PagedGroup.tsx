import { Group } from "@/ui/Group";
import { Row } from "@/ui/Row";
import { type ReactNode, useState } from "react";

const PAGE = 200;

type Props<Item> = {
  title: string;
  footnote?: string;
  items: readonly Item[];
  first: number;
  children: (item: Item) => ReactNode;
};

/** A group that draws its first rows, and the rest on demand. */
export function PagedGroup<Item>({ items, first, children, ...group }: Props<Item>): ReactNode {
  const [shown, setShown] = useState(first);
  const hidden = items.length - shown;
  return (
    <Group {...group}>
      {items.slice(0, shown).map(children)}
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
