import { conversionOf } from "@/kits/conversion";
import { KIT_FIELDS, type Kit } from "@/kits/kit";
import { idField, instantField, orNull, remarkField, wholeField } from "@/measures/fields";
import type { Sql } from "@/storage/logbook";
import { upserter } from "@/storage/records";
import { z } from "zod";

/** A kit as it stood on one side of a correction. */
const kitStateSchema = z.object(KIT_FIELDS).pick({
  id: true,
  name: true,
  unit: true,
  revision: true,
  factorPerStep: true,
  offset: true,
  colourSteps: true,
  minCount: true,
  maxCount: true,
});

export const reasonField = remarkField(200);

export const correctionSchema = z.object({
  id: idField,
  /** correct: a custom kit changed in place. copy: bottles went to a new copy. move: to another kit. */
  kind: z.enum(["correct", "copy", "move"]),
  correctedAt: instantField,
  before: kitStateSchema,
  after: kitStateSchema,
  movedBottleIds: z.array(idField),
  readingCount: wholeField.min(0),
  reason: orNull(reasonField),
});

export type Correction = z.output<typeof correctionSchema>;
export type KitState = Correction["before"];

export function stateOf(kit: Kit): KitState {
  const { id, name, unit, revision, minCount, maxCount } = kit;
  return { id, name, unit, revision, ...conversionOf(kit), minCount, maxCount };
}

export const putCorrections = upserter<Correction>("corrections", correctionSchema.keyof().options);

/** Every kit's history, oldest first. */
export async function listCorrections(sql: Sql): Promise<Correction[]> {
  type Packed = "before" | "after" | "movedBottleIds";
  const rows = await sql.all<Omit<Correction, Packed> & Record<Packed, string>>(
    "SELECT * FROM corrections ORDER BY correctedAt, id",
  );
  return rows.map((row) => ({
    ...row,
    before: JSON.parse(row.before),
    after: JSON.parse(row.after),
    movedBottleIds: JSON.parse(row.movedBottleIds),
  }));
}
