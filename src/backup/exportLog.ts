import { toCsv } from "@/backup/csv";
import { LOG_ENTRY, MB } from "@/backup/format";
import type { Report } from "@/backup/progress";
import { readRecords } from "@/backup/recordStore";
import { type ReadingLine, readingLines, toJson } from "@/backup/serialise";
import { photoSize, readPhoto } from "@/photos/photoFiles";
import type { Logbook } from "@/storage/logbook";
import { format } from "date-fns/format";
import JSZip from "jszip";

/** JSZip holds an archive in memory, and a file must stay within what the importer takes. */
const PART_BYTES = 100 * MB;

const MIME_TYPES = { csv: "text/csv", json: "application/json", zip: "application/zip" };

export type ExportKind = keyof typeof MIME_TYPES;
export type ExportFile = { name: string; mimeType: string; content: string | Uint8Array };
export type Exported = { names: string[]; missingPhotos: number };

type Photo = { name: string; bytes: number };

/** Always at least one batch. */
function batched<Item extends { bytes: number }>(items: readonly Item[], limit: number): Item[][] {
  let batch: Item[] = [];
  const batches = [batch];
  let size = 0;
  for (const item of items) {
    if (size + item.bytes > limit && batch.length > 0) {
      batches.push((batch = []));
      size = 0;
    }
    batch.push(item);
    size += item.bytes;
  }
  return batches;
}

async function photosOf(
  lines: readonly ReadingLine[],
): Promise<{ found: Photo[]; missing: number }> {
  const names = new Set(lines.flatMap(({ photoPath }) => photoPath ?? []));
  const found: Photo[] = [];
  for (const name of names) {
    const bytes = await photoSize(name);
    if (bytes !== null) found.push({ name, bytes });
  }
  return { found, missing: names.size - found.length };
}

async function toZip(json: string, photos: Photo[], report: Report): Promise<Uint8Array> {
  const zip = new JSZip();
  zip.file(LOG_ENTRY, new TextEncoder().encode(json), {
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
  });
  for (const { name } of photos) zip.file(`photos/${name}`, await readPhoto(name));
  return zip.generateAsync({ type: "uint8array" }, ({ percent }) =>
    report("Packing", percent / 100),
  );
}

/** Hands `put` one file, or numbered parts one at a time. Each part is a backup that imports alone. */
export async function exportLog(
  log: Logbook,
  kind: ExportKind,
  put: (file: ExportFile) => Promise<void>,
  report: Report,
  partBytes: number = PART_BYTES,
): Promise<Exported> {
  const records = await log.read((sql) => readRecords(sql, report));
  const stem = `reef-log-${format(Date.now(), "yyyy-MM-dd-HHmmss")}`;
  const exported: Exported = { names: [], missingPhotos: 0 };
  const deliver = async (suffix: string, content: ExportFile["content"]): Promise<void> => {
    const name = `${stem}${suffix}.${kind}`;
    await put({ name, mimeType: MIME_TYPES[kind], content });
    exported.names.push(name);
  };
  if (kind === "csv") return deliver("", await toCsv(records, report)).then(() => exported);

  // Every part has all the readings, unless the readings alone outgrow a part.
  const parts: { lines: ReadingLine[]; photos: Photo[] }[] = [];
  for (const lines of batched(await readingLines(records, report), partBytes)) {
    const { found, missing } = await photosOf(kind === "zip" ? lines : []);
    exported.missingPhotos += missing;
    parts.push(...batched(found, partBytes).map((photos) => ({ lines, photos })));
  }
  for (const [at, { lines, photos }] of parts.entries()) {
    const part = parts.length > 1 ? { number: at + 1, of: parts.length } : null;
    const json = toJson(records, lines, part);
    const suffix = part ? `-part-${part.number}-of-${part.of}` : "";
    await deliver(suffix, kind === "zip" ? await toZip(json, photos, report) : json);
  }
  return exported;
}
