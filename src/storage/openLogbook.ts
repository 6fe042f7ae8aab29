import { Refusal } from "@/storage/failures";
import { askToKeepStorage } from "@/storage/keepStorage";
import { type Logbook, logbookOn } from "@/storage/logbook";
import { MIGRATIONS } from "@/storage/migrations";
import { openDatabaseAsync } from "expo-sqlite";

export async function migrateLogbook(log: Logbook, migrations: readonly string[]): Promise<void> {
  const stored = await log.read((sql) =>
    sql.first<{ user_version: number }>("PRAGMA user_version"),
  );
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Refusal(
      "This log was written by a newer version of the app. Update the app to open it. Nothing has been changed.",
    );
  }
  for (let next = version; next < migrations.length; next++) {
    await log.write((sql) => sql.script(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
  }
}

export async function openLogbook(name: string = "reef-log.db"): Promise<Logbook> {
  const connection = await openDatabaseAsync(name).catch((error: unknown) => {
    if (!/NoModificationAllowedError/.test(String(error))) throw error;
    throw new Refusal("Your log is open in another tab. Close that tab, then try again.");
  });
  // Up to 32 MB of pages. With the default 2 MB, a large import rewrites its indexes many times over.
  await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000");
  const log = logbookOn(connection);
  await migrateLogbook(log, MIGRATIONS);
  askToKeepStorage();
  return log;
}
