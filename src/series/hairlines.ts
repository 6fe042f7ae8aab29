import { type Frame, LABEL_CHARACTER, type Spot } from "@/series/plot";

const GAP = 6;

export type Hairlines = {
  hairlines: { x: number; top: number }[];
  /** `x` is the middle of the text. */
  labels: (Spot & { text: string })[];
};

/**
 * Labels each hairline on one of two rows above the plot, newest first. A label stands over its own
 * line and no line crosses one, so where there is no room a change is left to the list.
 */
export function placeHairlines<Change>(
  oldestFirst: readonly Change[],
  { top, right }: Pick<Frame, "top" | "right">,
  xOf: (change: Change) => number,
  textOf: (change: Change) => string,
): Hairlines {
  const upper = { y: 18, freeUpTo: right };
  const lower = { y: 34, freeUpTo: right };
  const labels: Hairlines["labels"] = [];
  const changes = [...oldestFirst].reverse();
  const xs = changes.map(xOf);

  const hairlines = changes.map((change, at) => {
    const x = xs[at] ?? 0;
    if (x > lower.freeUpTo) return { x, top };
    const text = textOf(change);
    const width = text.length * LABEL_CHARACTER;
    const startOn = ({ freeUpTo }: typeof upper): number =>
      Math.min(Math.max(x - width / 2, GAP), freeUpTo - width);
    // The upper row keeps the lower one free for a line that stands close by.
    const crowded = (xs[at + 1] ?? -Infinity) > startOn(lower) - GAP;
    const row = (crowded ? [upper, lower] : [lower, upper]).find(
      (each) => x <= each.freeUpTo && startOn(each) >= 0,
    );
    if (!row) return { x, top };
    const start = startOn(row);
    labels.push({ x: start + width / 2, y: row.y, text });
    lower.freeUpTo = x - GAP;
    row.freeUpTo = start - GAP;
    return { x, top: row.y + 4 };
  });
  return { hairlines, labels };
}
