import { type Backup, LIMITS, LOG_ENTRY, MB } from "@/backup/format";
import { parseBackup } from "@/backup/parseBackup";
import type { Report } from "@/backup/progress";
import type { IncomingPhoto } from "@/photos/photoStore";
import { Refusal } from "@/storage/failures";
import { sum } from "d3-array";
import JSZip, { type JSZipObject } from "jszip";

/** `size` is in bytes, where the picker knows it. */
export type PickedFile = { size: number | undefined; load: () => Promise<Uint8Array> };

export type Unpacked = { backup: Backup; photos: IncomingPhoto[] };

function refuseOver(limit: number, bytes: number, what: string): void {
  if (bytes > limit)
    throw new Refusal(`${what} ${Math.ceil(bytes / MB)} MB. The limit is ${limit / MB} MB.`);
}

function openZip(bytes: Uint8Array, checkCRC32: boolean): Promise<JSZip> {
  return JSZip.loadAsync(bytes, { checkCRC32 }).catch((error: Error) => {
    throw new Refusal(`This zip is cut off or damaged. (${error.message})`);
  });
}

/** JSZip knows each size from the zip's directory, but offers it only here. */
function unpackedSize(entry: JSZipObject): number {
  return (entry as { _data?: { uncompressedSize?: number } })._data?.uncompressedSize ?? 0;
}

function baseName({ name }: JSZipObject): string {
  return name.replace(/^.*[/\\]/, "");
}

async function unzip(bytes: Uint8Array, report: Report): Promise<Unpacked> {
  const listed = Object.values((await openZip(bytes, false)).files);
  // JSZip reads sizes as signed, so one past 2 GB comes out negative.
  refuseOver(
    LIMITS.unpackedBytes,
    sum(listed, (entry) => unpackedSize(entry) >>> 0),
    "This zip unpacks to",
  );

  // Folders do not matter, so that a zip unpacked and zipped again still imports. "._" files are macOS's.
  const entries = (await openZip(bytes, true)).filter(
    (_path, entry) => !entry.dir && !baseName(entry).startsWith("._"),
  );
  const named = entries.filter((entry) => baseName(entry) === LOG_ENTRY);
  const [log, another] =
    named.length > 0 ? named : entries.filter((entry) => /\.json$/i.test(entry.name));
  if (!log) throw new Refusal(`This zip is not a Reef Test Log backup: it has no ${LOG_ENTRY}.`);
  if (another)
    throw new Refusal("This zip holds more than one JSON file. Import one backup at a time.");

  return {
    backup: await parseBackup(await log.async("uint8array"), report),
    photos: entries.map((entry) => ({
      name: baseName(entry),
      load: () => entry.async("uint8array"),
    })),
  };
}

export async function unpack(file: PickedFile, report: Report): Promise<Unpacked> {
  refuseOver(LIMITS.fileBytes, file.size ?? 0, "This file is");
  report("Reading the file", 0);
  const bytes = await file.load();
  refuseOver(LIMITS.fileBytes, bytes.length, "This file is");
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  return isZip ? unzip(bytes, report) : { backup: await parseBackup(bytes, report), photos: [] };
}
