// Works on the log in the working directory. Given a write and a step, it is killed at that statement
// or file operation of the write. Given nothing, it tidies up as a launch does and prints the log.
import { sweepPhotos } from "@/photos/photoStore";
import { deleteReading, saveReading } from "@/readings/readingStore";
import { logbookOn } from "@/storage/logbook";
import { MIGRATIONS } from "@/storage/migrations";
import { migrateLogbook, openLogbook } from "@/storage/openLogbook";
import { openDatabaseAsync } from "expo-sqlite";
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { correct } from "../support/correct";
import { entry, importInto, recordsOf } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";
import { files } from "../support/nodeStandIns";

const DATABASE = `${process.cwd()}/log.db`;
const PHOTO = existsSync("photos") ? readdirSync("photos")[0] : "";

const WRITES = {
  save: (log) => saveReading(log, entry, Buffer.from("A whole photo")),
  delete: (log) => deleteReading(log, PHOTO.replace(".jpg", "")),
  correction: (log) => correct(log, "redsea-ca", { factorPerStep: 480 }),
  import: (log) => importInto(log, readFileSync("backup.zip")),
  migration: (log) =>
    migrateLogbook(log, [
      ...MIGRATIONS,
      "UPDATE readings SET note = hex(zeroblob(2000)); CREATE TABLE more (id)",
    ]),
};

async function write(name, killAt) {
  Date.now = () => Date.UTC(2030, 0, 1);
  const log = await openLogbook(DATABASE);
  // So small a cache that uncommitted pages reach the file.
  sqlite.db.pragma("cache_size = 1");
  let step = 0;
  files.beforeStep = sqlite.beforeStatement = (source = "") => {
    if (source.startsWith("SELECT") || step++ !== killAt) return;
    process.kill(process.pid, "SIGKILL");
  };
  await WRITES[name](log);
}

async function print() {
  const log = logbookOn(await openDatabaseAsync(DATABASE));
  await sweepPhotos(log);
  const photos = existsSync("photos") ? readdirSync("photos") : [];
  const state = {
    health: sqlite.db.prepare("SELECT * FROM pragma_integrity_check, pragma_user_version").all(),
    records: await recordsOf(log),
    photos: photos.map((name) => [name, readFileSync(`photos/${name}`, "hex")]),
  };
  console.log(JSON.stringify(state));
}

if (process.argv[2]) write(process.argv[2], Number(process.argv[3]));
else print();
