import type { Records } from "@/backup/format";
import type { Report } from "@/backup/progress";
import { listBottles, putBottles } from "@/bottles/bottleStore";
import { listCorrections, putCorrections } from "@/kits/history";
import { listKits, putKits } from "@/kits/kitStore";
import { listReadings, putReadings } from "@/readings/readingStore";
import type { Sql } from "@/storage/logbook";
import { listTanks, putTanks } from "@/tanks/tankStore";

/** The whole log, with every reference kit. */
export async function readRecords(sql: Sql, report: Report): Promise<Records> {
  return {
    tanks: await listTanks(sql),
    kitTypes: [...(await listKits(sql)).values()],
    bottles: await listBottles(sql),
    corrections: await listCorrections(sql),
    readings: await listReadings(sql, (fraction) => report("Reading your log", fraction)),
  };
}

export async function writeRecords(sql: Sql, records: Records, report: Report): Promise<void> {
  await putTanks(sql, records.tanks);
  await putKits(sql, records.kitTypes);
  await putBottles(sql, records.bottles);
  await putCorrections(sql, records.corrections);
  await putReadings(sql, records.readings, (fraction) => report("Merging", fraction));
}
