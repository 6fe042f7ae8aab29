import { removePhoto, writePhoto } from "@/photos/photoFiles";
import type { Logbook } from "@/storage/logbook";
import { createQueue } from "@/storage/queue";

export type IncomingPhoto = { name: string; load: () => Promise<Uint8Array> };

// A sweep must not run between a file's write and its reading's commit.
const photoWork = createQueue();

async function sweep(log: Logbook): Promise<void> {
  const loose = await log.read((sql) =>
    sql.all<{ name: string; kept: number }>(
      "SELECT name, EXISTS (SELECT 1 FROM readings WHERE photoPath = name) AS kept FROM loosePhotos",
    ),
  );
  if (loose.length === 0) return;
  for (const { name, kept } of loose) if (!kept) await removePhoto(name);
  await log.write((sql) =>
    sql.run("DELETE FROM loosePhotos WHERE name IN (SELECT value FROM json_each(?))", [
      JSON.stringify(loose.map(({ name }) => name)),
    ]),
  );
}

/**
 * Deletes the files that the database names as loose and no reading has. It never lists the folder, so
 * a lost or unreadable database costs no photo. What fails stays named for the next sweep.
 */
export function sweepPhotos(log: Logbook): Promise<void> {
  return photoWork(() => sweep(log)).catch(() => undefined);
}

/** Writes the files, then commits the rows. A failure or a kill in between leaves no file for long. */
export async function commitWithPhotos<Result>(
  log: Logbook,
  photos: readonly IncomingPhoto[],
  commit: () => Promise<Result>,
): Promise<Result> {
  if (photos.length === 0) return commit();
  return photoWork(async () => {
    await log.write((sql) =>
      sql.run("INSERT OR IGNORE INTO loosePhotos SELECT value FROM json_each(?)", [
        JSON.stringify(photos.map(({ name }) => name)),
      ]),
    );
    for (const { name, load } of photos) await writePhoto(name, await load());
    return commit();
  }).finally(() => sweepPhotos(log));
}
