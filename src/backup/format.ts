import { BOTTLE_FIELDS, type Bottle, checkBottleDates } from "@/bottles/bottle";
import { type Correction, correctionSchema } from "@/kits/history";
import { KIT_FIELDS, type Kit, checkKit } from "@/kits/kit";
import { idField, orNull } from "@/measures/fields";
import { READING_FIELDS, type Reading } from "@/readings/reading";
import { portableSettings } from "@/settings/preferences";
import { type Tank, tankSchema } from "@/tanks/tank";
import { z } from "zod";

export const SCHEMA_VERSION = 1;

/** The name of the log inside a zip. */
export const LOG_ENTRY = "reef-log.json";

export const MB = 1_000_000;
export const LIMITS = { fileBytes: 200 * MB, unpackedBytes: 400 * MB, readings: 500_000 };

export type Records = {
  tanks: Tank[];
  kitTypes: Kit[];
  bottles: Bottle[];
  readings: Reading[];
  corrections: Correction[];
};

export type RecordKind = keyof Records;

export const RECORD_NOUNS: Record<RecordKind, string> = {
  tanks: "tank",
  kitTypes: "kit",
  bottles: "bottle",
  readings: "reading",
  corrections: "correction",
};

export const RECORD_KINDS = Object.keys(RECORD_NOUNS) as RecordKind[];

export const FILE_RECORDS = {
  tanks: tankSchema,
  // A reference id that this version does not know becomes a custom kit.
  kitTypes: z
    .object(KIT_FIELDS)
    .superRefine(checkKit)
    .transform((kit): Kit => ({ ...kit, isBuiltIn: false })),
  bottles: z.object(BOTTLE_FIELDS).superRefine(checkBottleDates),
  readings: z.object({
    ...READING_FIELDS,
    kitTypeId: idField,
    unitSnapshot: orNull(READING_FIELDS.unitSnapshot),
  }),
  corrections: correctionSchema,
};

export type FileReading = z.output<typeof FILE_RECORDS.readings>;

/** Neither of these is worth refusing a log for. */
export const fileExtras = z.object({
  settings: portableSettings.nullable().catch(null),
  part: z.object({ number: z.int(), of: z.int() }).nullable().catch(null),
});

export type Backup = Omit<Records, "readings"> & { readings: FileReading[] } & z.output<
    typeof fileExtras
  >;
