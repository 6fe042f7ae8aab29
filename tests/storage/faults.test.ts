import { saveReading } from "@/readings/readingStore";
import { explainFailure } from "@/storage/failures";
import { MIGRATIONS } from "@/storage/migrations";
import { migrateLogbook } from "@/storage/openLogbook";
import sample from "../fixtures/two-tanks.json";
import { emptyLog, importInto, recordsOf, sampleLog } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";

const entry = {
  tankId: "frag",
  bottleId: "half-drop-kh-2",
  rawCount: 16,
  note: null,
  moment: null,
};

test("an import into a full database writes nothing, and says why", async () => {
  const log = await emptyLog();
  sqlite.db.pragma(`max_page_count = ${sqlite.db.pragma("page_count", { simple: true }) + 5}`);
  expect(await importInto(log, sample).catch(explainFailure)).toMatch(/Storage is full/);
  expect((await recordsOf(log)).tanks).toEqual([]);
});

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

test("a failed migration and a newer database leave every byte as it was", async () => {
  const log = await sampleLog();
  const before = sqlite.db.serialize();
  await expect(
    migrateLogbook(log, [...MIGRATIONS, "DELETE FROM readings; NONSENSE"]),
  ).rejects.toBeDefined();
  await expect(migrateLogbook(log, [])).rejects.toThrow(/newer version/);
  expect(sqlite.db.serialize().equals(before)).toBe(true);
});
