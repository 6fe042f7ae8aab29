import type { Kit } from "@/kits/kit";
import { kitIn, listKits } from "@/kits/kitStore";
import type { Moment } from "@/measures/calendar";
import type { Parameter } from "@/measures/parameters";
import type { Sql } from "@/storage/logbook";
import { latestPerParameter } from "@/tanks/tankStore";

export type Latest = Moment & { rawCount: number; kit: Kit };

export async function listLatest(sql: Sql, tankId: string): Promise<Map<Parameter, Latest>> {
  const kits = await listKits(sql);
  const rows = await sql.all<Omit<Latest, "kit"> & { kitTypeId: string }>(
    `SELECT takenAt, utcOffsetMinutes, rawCount, kitTypeId
     FROM readings CROSS JOIN bottles ON bottles.id = bottleId
     WHERE readings.rowid IN (${latestPerParameter("?")})`,
    [tankId],
  );
  return new Map(
    rows.map(({ kitTypeId, ...reading }) => {
      const kit = kitIn(kits, kitTypeId);
      return [kit.parameter, { ...reading, kit }];
    }),
  );
}
