import type { Reagent } from "@/bottles/bottle";
import { countTests, findReagent } from "@/bottles/bottleStore";
import { countProblem } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { type Moment, momentNow } from "@/measures/calendar";
import { commitWithPhotos, sweepPhotos } from "@/photos/photoStore";
import { READING_FIELDS, type Reading } from "@/readings/reading";
import { Refusal, stillThere } from "@/storage/failures";
import type { Logbook, Sql } from "@/storage/logbook";
import { stampAfter, upserter } from "@/storage/records";
import type { Tank } from "@/tanks/tank";
import { findTank } from "@/tanks/tankStore";
import { randomUUID } from "expo-crypto";

export const FUTURE_TIME = "A reading cannot be in the future.";

/** What a keeper enters. With no moment, it is now. */
export type Entry = Pick<Reading, "tankId" | "bottleId" | "rawCount" | "note"> & {
  moment: Moment | null;
};

export type ReadingInFull = Reagent & { reading: Reading; tank: Tank };

type ReadingRow = Omit<Reading, "colourStepsSnapshot"> & { colourStepsSnapshot: string | null };

export const putReadings = upserter<Reading>(
  "readings",
  Object.keys(READING_FIELDS) as (keyof Reading)[],
);

function fromRow(row: ReadingRow): Reading {
  const card = row.colourStepsSnapshot;
  return { ...row, colourStepsSnapshot: card === null ? null : JSON.parse(card) };
}

/** Every reading, oldest first, read in pages so that no one result is huge. */
export async function listReadings(
  sql: Sql,
  onProgress?: (fraction: number) => void,
): Promise<Reading[]> {
  const PAGE = 10_000;
  const { last } =
    (await sql.first<{ last: number }>("SELECT max(rowid) AS last FROM readings")) ?? {};
  const readings: Reading[] = [];
  for (let done = 0; last && done < last; done += PAGE) {
    const rows = await sql.all<ReadingRow>(
      "SELECT * FROM readings WHERE rowid > ? AND rowid <= ?",
      [done, done + PAGE],
    );
    for (const row of rows) readings.push(fromRow(row));
    onProgress?.(Math.min((done + PAGE) / last, 1));
  }
  return readings.sort((a, b) => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1));
}

export async function findReading(sql: Sql, id: string): Promise<Reading | undefined> {
  const row = await sql.first<ReadingRow>("SELECT * FROM readings WHERE id = ?", [id]);
  return row && fromRow(row);
}

export async function findReadingInFull(sql: Sql, id: string): Promise<ReadingInFull | undefined> {
  const reading = await findReading(sql, id);
  if (!reading) return undefined;
  const reagent = stillThere(await findReagent(sql, reading.bottleId), "bottle");
  return { ...reagent, reading, tank: stillThere(await findTank(sql, reading.tankId), "tank") };
}

/** What an edit leaves as it was is not checked again: a narrowed range never invalidates history. */
function refuseImpossible(kit: Kit, reading: Reading, before?: Reading): void {
  const problem =
    reading.rawCount === before?.rawCount ? null : countProblem(kit, reading.rawCount);
  if (problem) throw new Refusal(problem);
  if (reading.takenAt !== before?.takenAt && reading.takenAt > Date.now()) {
    throw new Refusal(FUTURE_TIME);
  }
}

export function saveReading(
  log: Logbook,
  { moment, ...entry }: Entry,
  photo?: Uint8Array,
): Promise<Reading> {
  const id = randomUUID();
  const photos = photo ? [{ name: `${id}.jpg`, load: async () => photo }] : [];
  return commitWithPhotos(log, photos, () =>
    log.write(async (sql) => {
      const { bottle, kit } = stillThere(await findReagent(sql, entry.bottleId), "bottle");
      if (bottle.retiredAt !== null) throw new Refusal("That bottle has been retired.");
      const reading: Reading = {
        ...entry,
        ...(moment ?? momentNow()),
        id,
        parameter: kit.parameter,
        factorSnapshot: kit.factorPerStep,
        offsetSnapshot: kit.offset,
        colourStepsSnapshot: kit.colourSteps,
        unitSnapshot: kit.unit,
        kitRevision: kit.revision,
        photoPath: photos[0]?.name ?? null,
        updatedAt: stampAfter(),
      };
      refuseImpossible(kit, reading);
      await putReadings(sql, [reading]);
      await countTests(sql, bottle.id, 1);
      return reading;
    }),
  );
}

export function editReading(log: Logbook, id: string, { moment, ...entry }: Entry): Promise<void> {
  return log.write(async (sql) => {
    const { reading: before, kit } = stillThere(await findReadingInFull(sql, id), "reading");
    const reading = { ...before, ...entry, ...moment, updatedAt: stampAfter(before) };
    refuseImpossible(kit, reading, before);
    if (reading.bottleId !== before.bottleId) {
      const other = stillThere(await findReagent(sql, reading.bottleId), "bottle");
      if (other.kit.id !== kit.id)
        throw new Refusal("A reading moves only to a bottle of its own kit.");
      await countTests(sql, before.bottleId, -1);
      await countTests(sql, reading.bottleId, 1);
    }
    await putReadings(sql, [reading]);
  });
}

export async function deleteReading(log: Logbook, id: string): Promise<void> {
  await log.write(async (sql) => {
    const { bottleId } = stillThere(await findReading(sql, id), "reading");
    await sql.run("DELETE FROM readings WHERE id = ?", [id]);
    await countTests(sql, bottleId, -1);
  });
  await sweepPhotos(log);
}

/** Takes the tank's readings and photos with it. `testsUsed` stays: that reagent was still used. */
export async function deleteTank(log: Logbook, id: string): Promise<void> {
  await log.write((sql) => sql.run("DELETE FROM tanks WHERE id = ?", [id]));
  await sweepPhotos(log);
}
