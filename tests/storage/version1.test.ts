// tests/fixtures/version-1 was written by version 1.0.0 and never changes. Every release must open it.
import { readPhoto } from "@/photos/photoFiles";
import { openLogbook } from "@/storage/openLogbook";
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import stored from "../fixtures/version-1/records.json";
import { emptyLog, importInto, recordsOf } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";

const FIXTURES = "tests/fixtures/version-1";
const schema = () => sqlite.db.prepare("SELECT name, sql FROM sqlite_schema ORDER BY name").all();

async function expectEveryRecord(log) {
  const records = await recordsOf(log);
  const kitTypes = records.kitTypes.filter(({ isBuiltIn }) => !isBuiltIn);
  expect({ ...records, kitTypes }).toMatchObject(stored);
}

test("a version 1 database opens whole, with the schema of a new one", async () => {
  const folder = mkdtempSync(join(tmpdir(), "reef-version-1-"));
  copyFileSync(`${FIXTURES}/log.db`, join(folder, "log.db"));
  await expectEveryRecord(await openLogbook(join(folder, "log.db")));
  const upgraded = schema();
  rmSync(folder, { recursive: true });
  await emptyLog();
  expect(upgraded).toEqual(schema());
});

test("a version 1 backup imports whole, with its photo", async () => {
  const log = await emptyLog();
  await importInto(log, readFileSync(`${FIXTURES}/backup.zip`));
  await expectEveryRecord(log);
  const { photoPath } = stored.readings.find((reading) => reading.photoPath);
  expect([...(await readPhoto(photoPath))]).toEqual([
    ...readFileSync(`${FIXTURES}/photos/${photoPath}`),
  ]);
});
