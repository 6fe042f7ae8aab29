import type { Proposal } from "@/corrections/proposal";
import { putCorrections, stateOf } from "@/kits/history";
import { putKits } from "@/kits/kitStore";
import type { Logbook } from "@/storage/logbook";
import { stampAfter } from "@/storage/records";
import { randomUUID } from "expo-crypto";

/**
 * The only way that a conversion in use changes. It writes the kit, the bottles that move and one
 * history entry, and no reading: values are derived, and a reading's kit is its bottle's.
 * Resolves to "stale", with nothing written, if the log has changed since the proposal was made.
 */
export function applyCorrection(
  log: Logbook,
  { scope, target, readingCount }: Proposal,
  reason: string | null,
): Promise<"applied" | "stale"> {
  return log.write(async (sql) => {
    if (sql.edition() !== scope.edition) return "stale";
    const { kind, source } = scope;

    // Later than all of history, even on a clock that is behind, so history keeps its order.
    const newest = await sql.first<{ updatedAt: number }>(
      "SELECT max(correctedAt) AS updatedAt FROM corrections",
    );
    const correctedAt = Math.max(stampAfter(source), stampAfter(newest));
    const movedBottleIds = kind === "correct" ? [] : scope.bottles.map(({ id }) => id);

    if (kind !== "move") await putKits(sql, [{ ...target, updatedAt: correctedAt }]);
    if (kind !== "correct") {
      await sql.run(
        `UPDATE bottles SET kitTypeId = ?, updatedAt = max(?, updatedAt + 1)
         WHERE id IN (SELECT value FROM json_each(?))`,
        [target.id, correctedAt, JSON.stringify(movedBottleIds)],
      );
    }
    const sides = { before: stateOf(source), after: stateOf(target) };
    await putCorrections(sql, [
      { id: randomUUID(), kind, correctedAt, ...sides, movedBottleIds, readingCount, reason },
    ]);
    return "applied";
  });
}
