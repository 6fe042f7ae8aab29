import type { Proposal } from "@/corrections/proposal";

import { type Conversion, cardValue } from "@/kits/conversion";
import { dayOf, formatDay } from "@/measures/calendar";
import { counted, formatFigure } from "@/measures/numbers";
import { greatest, least } from "d3-array";

/** "factor 0.5 → 0.6" */
export function formatDifference(before: Conversion, after: Conversion): string {
  const [oldCard, newCard] = [before.colourSteps ?? [], after.colourSteps ?? []];
  const steps = [...new Set([...oldCard, ...newCard].map(({ step }) => step))];
  const figures: [string, number, number][] = [
    ["factor", before.factorPerStep, after.factorPerStep],
    ["offset", before.offset, after.offset],
    ...steps.map((step): [string, number, number] => [
      `step ${step}:`,
      cardValue(oldCard, step),
      cardValue(newCard, step),
    ]),
  ];
  const write = (figure: number): string => (Number.isNaN(figure) ? "none" : formatFigure(figure));
  const changed = figures.filter(([, from, to]) => from !== to);
  return (
    changed.map(([name, from, to]) => `${name} ${write(from)} → ${write(to)}`).join(", ") ||
    "same conversion"
  );
}

export function formatReach({ scope: { tanks } }: Proposal): string | null {
  const first = least(tanks, (tank) => tank.first.takenAt)?.first;
  const last = greatest(tanks, (tank) => tank.latest.takenAt)?.latest;
  if (!first || !last) return null;
  const days = new Set([first, last].map((point) => formatDay(dayOf(point))));
  return `${[...days].join(" to ")}, in ${counted(tanks.length, "tank")}`;
}

/** What happens to the bottles and the kit, where that is more than a new conversion. */
export function consequencesOf({
  scope: { kind, whole, source, bottles },
  target,
}: Proposal): string[] {
  const moved = counted(bottles.length, "bottle");
  const lines: string[] = [];
  if (kind === "move") lines.push(`${moved} will be filed under ${target.name}.`);
  if (kind === "copy") {
    lines.push(
      whole
        ? `A reference kit is read-only, so ${moved} will move to your own copy, “${target.name}”.`
        : `${moved} will move to a copy, “${target.name}”, with its own line on the chart. The others keep their values.`,
    );
  }
  const sameRange = source.minCount === target.minCount && source.maxCount === target.maxCount;
  if (kind !== "move" && !target.colourSteps && !sameRange) {
    const range = `${formatFigure(target.minCount)} to ${formatFigure(target.maxCount)}`;
    lines.push(`The kit will take counts from ${range}, since a value cannot be negative.`);
  }
  return lines;
}
