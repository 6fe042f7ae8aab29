import {
  addBottle,
  deleteBottle,
  editBottle,
  restoreBottle,
  retireBottle,
} from "@/bottles/bottleStore";
import { deleteKit, saveKit } from "@/kits/kitStore";
import { deleteReading, deleteTank, editReading, saveReading } from "@/readings/readingStore";
import { explainFailure } from "@/storage/failures";
import { MIGRATIONS } from "@/storage/migrations";
import { migrateLogbook } from "@/storage/openLogbook";
import { saveTank } from "@/tanks/tankStore";
import Sqlite from "better-sqlite3";
import { Directory, Paths } from "expo-file-system";
import sample from "../fixtures/two-tanks.json";
import { correct } from "../support/correct";
import { emptyLog, importInto, recordsOf } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";

const MANY = 600;
const [kit] = sample.kitTypes;
const design: any = { ...kit, colourSteps: null };
const bottle = sample.bottles.find(({ id }) => id === "half-drop-kh-2");
const reading = sample.readings.find(({ bottleId }) => bottleId === bottle.id);
const entry = (n) => ({
  tankId: `t${n}`,
  bottleId: `b${n}`,
  rawCount: 16,
  note: "n".repeat(500),
  moment: null,
});
const many = (make) => Array.from({ length: MANY }, (_, n) => make(n));

/** Tightly packed tables of many pages, in a database that may not grow. */
async function fullLog() {
  const log = await emptyLog();
  await importInto(log, {
    ...sample,
    tanks: many((n) => ({ ...sample.tanks[0], id: `t${n}` })),
    kitTypes: [kit, { ...kit, id: "unused" }, ...many((n) => ({ ...kit, id: `k${n}` }))],
    bottles: [
      { ...bottle, id: "unused" },
      ...many((n) => ({ ...bottle, id: `b${n}`, kitTypeId: `k${n}` })),
    ].map((each) => ({ ...each, carriedFromBottleId: null })),
    readings: many((n) => ({
      ...reading,
      id: `r${n}`,
      tankId: `t${n}`,
      bottleId: `b${n}`,
      photoPath: `r${n}.jpg`,
    })),
  });
  sqlite.db.exec("VACUUM; PRAGMA max_page_count = 1");
  return log;
}

/** Notes the bytes of the database and the photo files, and gives the way to read them later. */
function snapshot() {
  const bytes = sqlite.db.serialize();
  const folder = new Directory(Paths.document, "photos");
  const photos = folder.exists ? folder.list().map(({ name }) => name) : [];
  return () => {
    const db = new Sqlite(bytes);
    const tables = db.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
    const rows = [...tables, "pragma_user_version", "pragma_integrity_check"].map((table) =>
      db.prepare(`SELECT * FROM ${table}`).all(),
    );
    return JSON.stringify({ rows, photos });
  };
}

const GROWING = {
  "add a tank": (log) => saveTank(log, { name: "Nano", volumeL: 40 }),
  "edit a tank": (log, n) => saveTank(log, { name: "n".repeat(40), volumeL: 40 }, `t${n}`),
  "add a kit": (log) => saveKit(log, design),
  "edit a kit": (log, n) => saveKit(log, { ...design, name: "n".repeat(80) }, `k${n}`),
  "add a bottle": (log) => addBottle(log, { ...bottle, carriedFromBottleId: null }),
  "edit a bottle": (log, n) => editBottle(log, `b${n}`, { lot: "n".repeat(30) }),
  "retire a bottle": (log, n) => retireBottle(log, `b${n}`),
  "save a reading": (log, n) => saveReading(log, entry(n)),
  "save a reading with a photo": (log, n) => saveReading(log, entry(n), new Uint8Array(9)),
  "edit and move a reading": (log, n) => editReading(log, `r${n}`, { ...entry(n), tankId: "t0" }),
  "correct a kit": (log, n) => correct(log, `k${n}`, { factorPerStep: 0.6 }),
  "move a bottle": (log, n) => correct(log, `k${n}`, "api-kh", [`b${n}`]),
  "import a backup": (log) => importInto(log, sample),
  migrate: (log) =>
    migrateLogbook(log, [...MIGRATIONS, "UPDATE tanks SET name = ''; CREATE TABLE more (id)"]),
};

test.each(Object.keys(GROWING))(
  "%s: out of pages it changes nothing, says why, and works with room",
  async (name) => {
    const log = await fullLog();
    let before,
      failure,
      n = -1;
    while (!failure && ++n < MANY) {
      before = snapshot();
      failure = await GROWING[name](log, n).then(() => null, explainFailure);
    }
    expect(failure).toMatch(/^Storage is full/);
    expect(snapshot()()).toBe(before());

    sqlite.db.pragma("max_page_count = 100000");
    await GROWING[name](log, n);
    expect(snapshot()()).not.toBe(before());
  },
);

test("what needs no new page still works, so a keeper can make room", async () => {
  const log = await fullLog();
  await restoreBottle(log, "b0");
  await deleteReading(log, "r0");
  await deleteTank(log, "t1");
  await deleteBottle(log, "unused");
  await deleteKit(log, "unused");
  const { readings, tanks, bottles, kitTypes } = await recordsOf(log);
  expect([readings.length, tanks.length]).toEqual([MANY - 2, MANY - 1]);
  expect([...bottles, ...kitTypes].map(({ id }) => id)).not.toContain("unused");
});
