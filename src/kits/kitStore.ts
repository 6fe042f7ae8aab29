import { sameConversion } from "@/kits/conversion";
import { KIT_FIELDS, type Kit, type KitDesign, kitProblem, sameMeasure } from "@/kits/kit";
import { REFERENCE_KITS } from "@/kits/referenceKits";
import { Refusal, stillThere } from "@/storage/failures";
import type { Logbook, Sql } from "@/storage/logbook";
import { byId, stampAfter, upserter } from "@/storage/records";
import { randomUUID } from "expo-crypto";

export type Kits = ReadonlyMap<string, Kit>;

type KitRow = Omit<Kit, "isBuiltIn" | "colourSteps"> & { colourSteps: string | null };

export const putKits = upserter<Kit>("kitTypes", Object.keys(KIT_FIELDS) as (keyof Kit)[]);

/** Custom kits in the order they were made, then the reference table. */
export async function listKits(sql: Sql): Promise<Kits> {
  const rows = await sql.all<KitRow>("SELECT * FROM kitTypes ORDER BY rowid");
  const custom = rows.map((row) => ({
    ...row,
    isBuiltIn: false,
    colourSteps: JSON.parse(row.colourSteps ?? "null") as Kit["colourSteps"],
  }));
  return byId([...custom, ...REFERENCE_KITS]);
}

export function kitIn(kits: Kits, id: string): Kit {
  return stillThere(kits.get(id), "kit");
}

export async function isKitInUse(sql: Sql, id: string): Promise<boolean> {
  return (await sql.first("SELECT 1 FROM bottles WHERE kitTypeId = ? LIMIT 1", [id])) !== undefined;
}

/** Adds a custom kit, or edits the one with this id. A conversion in use changes only by a correction. */
export function saveKit(log: Logbook, design: KitDesign, id?: string): Promise<Kit> {
  return log.write(async (sql) => {
    const problem = kitProblem(design);
    if (problem) throw new Refusal(problem.message);

    const old = id === undefined ? undefined : kitIn(await listKits(sql), id);
    if (old?.isBuiltIn) throw new Refusal("A reference kit is read-only. Duplicate it as custom.");
    const converts = old !== undefined && !sameConversion(old, design);
    if (old && (converts || !sameMeasure(old, design)) && (await isKitInUse(sql, old.id))) {
      throw new Refusal("This kit has a bottle. Use Correct conversion to change what it reads.");
    }
    const kit: Kit = {
      ...design,
      id: id ?? randomUUID(),
      isBuiltIn: false,
      revision: (old?.revision ?? 1) + (converts ? 1 : 0),
      updatedAt: stampAfter(old),
    };
    await putKits(sql, [kit]);
    return kit;
  });
}

export function deleteKit(log: Logbook, id: string): Promise<void> {
  return log.write(async (sql) => {
    if (await isKitInUse(sql, id)) throw new Refusal("A kit with a bottle cannot be deleted.");
    await sql.run("DELETE FROM kitTypes WHERE id = ?", [id]);
  });
}
