import { type Backup, type Records, SCHEMA_VERSION } from "@/backup/format";
import { type Report, mapInChunks } from "@/backup/progress";
import type { Reading } from "@/readings/reading";
import { portableSettings, preferencesState } from "@/settings/preferences";

const INSTANTS = ["createdAt", "updatedAt", "retiredAt", "correctedAt"];

/** A reading as its line in the file, with an upper bound on that line's bytes. */
export type ReadingLine = { text: string; bytes: number; photoPath: string | null };

function iso(instant: number): string {
  return new Date(instant).toISOString();
}

export function readingLines(
  { bottles, readings }: Records,
  report: Report,
): Promise<ReadingLine[]> {
  const kitIds = new Map(bottles.map(({ id, kitTypeId }) => [id, kitTypeId]));
  const lineOf = (reading: Reading): ReadingLine => {
    const { colourStepsSnapshot, note, photoPath } = reading;
    const text = JSON.stringify({
      ...reading,
      kitTypeId: kitIds.get(reading.bottleId),
      takenAt: iso(reading.takenAt),
      updatedAt: iso(reading.updatedAt),
      colourStepsSnapshot: colourStepsSnapshot ?? undefined,
      note: note ?? undefined,
      photoPath: photoPath ?? undefined,
    });
    return { text, bytes: text.length + 2 * (note?.length ?? 0), photoPath };
  };
  return mapInChunks(readings, lineOf, (fraction) => report("Writing", fraction));
}

/** A whole backup: every tank, kit in use, bottle and correction, and these readings. One record a line. */
export function toJson(
  records: Records,
  lines: readonly ReadingLine[],
  part: Backup["part"],
): string {
  const inUse = new Set(records.bottles.map(({ kitTypeId }) => kitTypeId));
  const kitTypes = records.kitTypes.filter(({ id, isBuiltIn }) => !isBuiltIn || inUse.has(id));
  const list = (texts: string[]): string => `[\n${texts.join(",\n")}\n]`;
  const listOf = (rows: object[]): string =>
    list(
      rows.map((row) =>
        JSON.stringify(row, (key, value) =>
          value !== null && INSTANTS.includes(key) ? iso(value) : value,
        ),
      ),
    );
  const fields = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: JSON.stringify(iso(Date.now())),
    ...(part && { part: JSON.stringify(part) }),
    settings: JSON.stringify(portableSettings.parse(preferencesState)),
    tanks: listOf(records.tanks),
    kitTypes: listOf(kitTypes),
    bottles: listOf(records.bottles),
    corrections: listOf(records.corrections),
    readings: list(lines.map(({ text }) => text)),
  };
  const body = Object.entries(fields).map(([key, json]) => `"${key}": ${json}`);
  return `{\n${body.join(",\n")}\n}\n`;
}
