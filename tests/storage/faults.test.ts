import { restoreBottle, retireBottle } from "@/bottles/bottleStore";
import { deleteReading, deleteTank, editReading, saveReading } from "@/readings/readingStore";
import { MIGRATIONS } from "@/storage/migrations";
import { migrateLogbook } from "@/storage/openLogbook";
import fc from "fast-check";
import sample from "../fixtures/two-tanks.json";
import { entry, recordsOf, sampleLog } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";

test("overlapping saves on a filling database keep testsUsed equal to the readings", async () => {
  const log = await sampleLog();
  sqlite.db.pragma("max_page_count = 1");
  const saves = Array.from({ length: 80 }, () =>
    saveReading(log, { ...entry, note: "n".repeat(400) }),
  );
  const saved = (await Promise.allSettled(saves)).filter(
    ({ status }) => status === "fulfilled",
  ).length;
  const { readings, bottles } = await recordsOf(log);
  expect(saved).toBeLessThan(80);
  expect(readings).toHaveLength(600 + saved);
  expect(bottles.find(({ id }) => id === entry.bottleId).testsUsed).toBe(20 + saved);
});

test("overlapping saves, edits and deletes, some refused, leave what the same writes leave in turn", async () => {
  const writes = [
    (log, n) => saveReading(log, { ...entry, rawCount: 1 + n }),
    (log, n) => deleteReading(log, sample.readings[n].id),
    (log, n) =>
      editReading(log, sample.readings[n].id, {
        tankId: "display",
        bottleId: sample.readings[n].bottleId,
        rawCount: sample.readings[n].rawCount,
        note: "Seen",
        moment: null,
      }),
    (log) => retireBottle(log, entry.bottleId),
    (log) => restoreBottle(log, entry.bottleId),
    (log) => deleteTank(log, "frag"),
  ];
  const outcomeOf = async (perform) => {
    const log = await sampleLog();
    const settled = await perform(log);
    const { readings, bottles } = await recordsOf(log);
    return [
      settled.map(({ status }) => status),
      readings.map(({ bottleId, rawCount, note }) => `${bottleId} ${rawCount} ${note}`).sort(),
      bottles.map(({ testsUsed, retiredAt }) => [testsUsed, retiredAt === null]),
    ];
  };
  const step = fc.tuple(fc.constantFrom(...writes), fc.nat(5));
  const run = async (steps) => {
    const inTurn = await outcomeOf(async (log) => {
      const settled = [];
      for (const [write, n] of steps) settled.push(...(await Promise.allSettled([write(log, n)])));
      return settled;
    });
    const atOnce = (log) => Promise.allSettled(steps.map(([write, n]) => write(log, n)));
    expect(await outcomeOf(atOnce)).toEqual(inTurn);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12 }), run), { numRuns: 10 });
});

test("a failed migration and a newer database leave every byte as it was", async () => {
  const log = await sampleLog();
  const before = sqlite.db.serialize();
  await expect(
    migrateLogbook(log, [...MIGRATIONS, "DELETE FROM readings; NONSENSE"]),
  ).rejects.toBeDefined();
  await expect(migrateLogbook(log, [])).rejects.toThrow(/newer version/);
  expect(sqlite.db.serialize().equals(before)).toBe(true);
});
