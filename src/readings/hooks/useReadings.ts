import type { Bottle } from "@/bottles/bottle";
import { listBottlesOfKit } from "@/bottles/bottleStore";
import { type LogChoices, readLogChoices } from "@/readings/logChoices";
import { type ReadingInFull, findReadingInFull } from "@/readings/readingStore";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";
import type { Tank } from "@/tanks/tank";
import { listTanks } from "@/tanks/tankStore";

/** A reading with the tanks and bottles that it may move to. */
export type EditableReading = ReadingInFull & { tanks: Tank[]; bottles: Bottle[] };

export function useLogChoices(): LogQuery<LogChoices> {
  return useLogQuery(["logChoices"], readLogChoices);
}

export function useEditableReading(id: string): LogQuery<EditableReading> {
  return useLogQuery(["editableReading", id], async (sql) => {
    const found = await findReadingInFull(sql, id);
    if (!found) return undefined;
    return {
      ...found,
      tanks: await listTanks(sql),
      bottles: await listBottlesOfKit(sql, found.kit.id),
    };
  });
}
