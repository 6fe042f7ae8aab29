import type { Bottle } from "@/bottles/bottle";
import { conversionOf, sameConversion } from "@/kits/conversion";
import type { Correction } from "@/kits/history";
import { type Kit, kitProblem, sameMeasure } from "@/kits/kit";
import { ascending, greatest } from "d3-array";

/** The later `updatedAt` wins, and a tie keeps the local record. */
export function later<Row extends { updatedAt: number }>(local: Row, incoming: Row): Row {
  return incoming.updatedAt > local.updatedAt ? incoming : local;
}

/**
 * The later record, except that a conversion which history shows to have been corrected does not come
 * back. Otherwise renaming a kit on one device would undo a correction made on another.
 */
export function mergeKit(local: Kit, incoming: Kit, history: readonly Correction[]): Kit {
  const winner = later(local, incoming);
  const other = winner === local ? incoming : local;
  const revision = Math.max(local.revision, incoming.revision);
  const superseded =
    winner.revision < other.revision &&
    sameMeasure(winner, other) &&
    history.some(
      ({ kind, before }) =>
        kind === "correct" &&
        before.id === winner.id &&
        before.revision === winner.revision &&
        sameConversion(before, winner),
    );
  if (!superseded) return { ...winner, revision };

  const { minCount, maxCount } = other;
  const mixed = { ...winner, ...conversionOf(other), minCount, maxCount, revision };
  return kitProblem(mixed) ? { ...other, updatedAt: winner.updatedAt } : mixed;
}

/** The later record, under the kit that the latest correction moved it to. */
export function mergeBottle(
  local: Bottle,
  incoming: Bottle,
  history: readonly Correction[],
): Bottle {
  const winner = later(local, incoming);
  const testsUsed = Math.max(local.testsUsed, incoming.testsUsed);
  if (local.kitTypeId === incoming.kitTypeId) return { ...winner, testsUsed };

  const moves = history.filter(({ movedBottleIds }) => movedBottleIds.includes(local.id));
  const lastMove = greatest(
    moves,
    (a: Correction, b: Correction) => a.correctedAt - b.correctedAt || ascending(a.id, b.id),
  );
  // A kit that no move explains was set by hand in the file, and goes with its record.
  const explained = moves.some(({ before, after }) =>
    [before.id, after.id].includes(winner.kitTypeId),
  );
  const moved = [local, incoming].find(
    ({ kitTypeId }) => explained && kitTypeId === lastMove?.after.id,
  );
  return { ...winner, testsUsed, kitTypeId: (moved ?? winner).kitTypeId };
}
