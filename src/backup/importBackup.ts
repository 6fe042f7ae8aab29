import type { Backup } from "@/backup/format";
import { type Merge, planMerge } from "@/backup/merge";
import type { Report } from "@/backup/progress";
import { readRecords, writeRecords } from "@/backup/recordStore";
import { type PickedFile, unpack } from "@/backup/unpack";
import { photoSize } from "@/photos/photoFiles";
import { type IncomingPhoto, commitWithPhotos } from "@/photos/photoStore";
import { changePreferences } from "@/settings/preferences";
import type { Logbook, Sql } from "@/storage/logbook";

type Plan = { edition: number; merge: Merge; takesSettings: boolean };

/** A checked file and what merging it would do. Nothing has been written. */
export type PendingImport = Plan & { backup: Backup; photos: IncomingPhoto[] };

async function plan(sql: Sql, backup: Backup, report: Report): Promise<Plan> {
  const local = await readRecords(sql, report);
  const takesSettings = backup.settings !== null && local.tanks.length === 0;
  return { edition: sql.edition(), merge: planMerge(local, backup), takesSettings };
}

export async function previewImport(
  log: Logbook,
  file: PickedFile,
  report: Report,
): Promise<PendingImport> {
  const { backup, photos: offered } = await unpack(file, report);
  const planned = await log.read((sql) => plan(sql, backup, report));
  const photos = new Map<string, IncomingPhoto>();
  for (const photo of offered) {
    // A local photo is never replaced.
    const wanted =
      planned.merge.photoNames.has(photo.name) && (await photoSize(photo.name)) === null;
    if (wanted) photos.set(photo.name, photo);
  }
  return { ...planned, backup, photos: [...photos.values()] };
}

/** Commits all or nothing. If the log has changed since the preview, it merges with the log as it is now. */
export async function commitImport(
  log: Logbook,
  pending: PendingImport,
  report: Report,
): Promise<void> {
  const { backup } = pending;
  const photos = pending.photos.map(({ name, load }, at, all) => ({
    name,
    load: () => {
      report("Saving photos", at / all.length);
      return load();
    },
  }));
  const { takesSettings } = await commitWithPhotos(log, photos, () =>
    log.write(async (sql) => {
      const current = sql.edition() === pending.edition ? pending : await plan(sql, backup, report);
      await writeRecords(sql, current.merge.writes, report);
      return current;
    }),
  );
  // The log is in. Settings that cannot be stored still hold until the app closes.
  if (takesSettings && backup.settings)
    await changePreferences(backup.settings).catch(() => undefined);
}
