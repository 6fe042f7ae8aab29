import {
  type Backup,
  FILE_RECORDS,
  LIMITS,
  RECORD_NOUNS,
  type RecordKind,
  SCHEMA_VERSION,
  fileExtras,
} from "@/backup/format";
import { type Report, mapInChunks } from "@/backup/progress";
import { REFERENCE_KITS } from "@/kits/referenceKits";
import { Refusal } from "@/storage/failures";
import type { z } from "zod";

const NOT_OURS =
  "This file is not a Reef Test Log backup. Choose a JSON or zip export from this app.";

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      "This file is not whole UTF-8 text. It is cut off, saved in another encoding, or not a backup.",
    );
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const start = text.slice(0, 1000).trimStart();
    if (start === "") throw new Refusal("This file is empty.");
    if (start.startsWith("{")) {
      throw new Refusal(
        `This file is cut off or damaged: it is not whole JSON. (${(error as Error).message})`,
      );
    }
    if (!/^[^\n<[]+[,;\t]/.test(start)) throw new Refusal(NOT_OURS);
    throw new Refusal(
      "This looks like a CSV file, which cannot be imported. Choose a JSON or zip export.",
    );
  }
}

function fieldOf(value: unknown, key: PropertyKey): unknown {
  return typeof value === "object" && value !== null ? Reflect.get(value, key) : undefined;
}

export function quoted(value: unknown): string {
  const text = typeof value === "string" ? value : JSON.stringify(value);
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}

function complaint(kind: RecordKind, record: unknown, at: number, { issues }: z.ZodError): Refusal {
  const { path = [], message } = issues[0] ?? {};
  const id = fieldOf(record, "id");
  const which = `${RECORD_NOUNS[kind]} ${typeof id === "string" ? quoted(id) : `number ${at + 1}`}`;
  const value = path.reduce(fieldOf, record);
  const field = path.join(".") || "record";
  if (value === undefined || value === null)
    return new Refusal(`In the file, ${which} has no ${field}.`);
  return new Refusal(`In the file, ${which} has ${field} ${quoted(value)}. ${message}`);
}

function listOf(file: unknown, kind: RecordKind): unknown[] {
  const list = fieldOf(file, kind) ?? (kind === "corrections" ? [] : undefined);
  if (!Array.isArray(list))
    throw new Refusal(`This backup is incomplete: it has no list of ${kind}.`);
  return list;
}

function checkRecords<Row extends { id: string }>(
  kind: RecordKind,
  records: unknown[],
  schema: z.ZodType<Row>,
  report: Report,
): Promise<Row[]> {
  const seen = new Set<string>();
  const check = (record: unknown, at: number): Row => {
    const parsed = schema.safeParse(record);
    if (!parsed.success) throw complaint(kind, record, at, parsed.error);
    const { id } = parsed.data;
    if (seen.has(id))
      throw new Refusal(`In the file, the ${RECORD_NOUNS[kind]} id ${quoted(id)} is repeated.`);
    seen.add(id);
    return parsed.data;
  };
  return mapInChunks(records, check, (fraction) => report("Checking the file", fraction));
}

function checkVersion(version: unknown): void {
  if (version === undefined) throw new Refusal(NOT_OURS);
  if (version === SCHEMA_VERSION) return;
  throw new Refusal(
    typeof version === "number" && version > SCHEMA_VERSION
      ? `This backup has schemaVersion ${version}, from a newer version of the app. Update the app to import it.`
      : `This file has schemaVersion ${quoted(version)}, where a backup has the number ${SCHEMA_VERSION}.`,
  );
}

/** Checks every record on its own. References are checked against the log, when merging. */
export async function parseBackup(bytes: Uint8Array, report: Report): Promise<Backup> {
  const file = jsonOf(textOf(bytes));
  checkVersion(fieldOf(file, "schemaVersion"));
  if (fieldOf(file, "tanks") === undefined && fieldOf(file, "bottles") === undefined)
    throw new Refusal(NOT_OURS);

  const readings = listOf(file, "readings");
  if (readings.length > LIMITS.readings) {
    throw new Refusal(`This file has ${readings.length} readings. The limit is 500,000.`);
  }
  // A known reference id means the bundled kit, whatever the file says of it.
  const kits = listOf(file, "kitTypes").filter(
    (kit) => !REFERENCE_KITS.some(({ id }) => id === fieldOf(kit, "id")),
  );
  return {
    tanks: await checkRecords("tanks", listOf(file, "tanks"), FILE_RECORDS.tanks, report),
    kitTypes: await checkRecords("kitTypes", kits, FILE_RECORDS.kitTypes, report),
    bottles: await checkRecords("bottles", listOf(file, "bottles"), FILE_RECORDS.bottles, report),
    corrections: await checkRecords(
      "corrections",
      listOf(file, "corrections"),
      FILE_RECORDS.corrections,
      report,
    ),
    readings: await checkRecords("readings", readings, FILE_RECORDS.readings, report),
    ...fileExtras.parse(file),
  };
}
