import type { Moment } from "@/measures/calendar";
import { PARAMETERS } from "@/measures/parameters";
import { stillThere } from "@/storage/failures";
import type { Logbook, Sql } from "@/storage/logbook";
import { stampAfter, upserter } from "@/storage/records";
import { type Tank, type TankDetails, tankSchema } from "@/tanks/tank";
import { randomUUID } from "expo-crypto";

export const putTanks = upserter<Tank>("tanks", tankSchema.keyof().options);

export type TankSummary = Tank & { lastReading: Moment | null };

export function listTanks(sql: Sql): Promise<Tank[]> {
  return sql.all("SELECT * FROM tanks ORDER BY createdAt, id");
}

/** The rowid of each parameter's latest reading in a tank: one index seek each, however long the log. */
export function latestPerParameter(tankId: string): string {
  return `SELECT (SELECT rowid FROM readings WHERE tankId = ${tankId} AND parameter = value
                  ORDER BY takenAt DESC, id DESC LIMIT 1)
          FROM json_each('${JSON.stringify(PARAMETERS)}')`;
}

export async function listTankSummaries(sql: Sql): Promise<TankSummary[]> {
  const rows = await sql.all<Tank & { last: string | null }>(
    `SELECT *, (SELECT json_object('takenAt', takenAt, 'utcOffsetMinutes', utcOffsetMinutes)
                FROM readings WHERE rowid IN (${latestPerParameter("tanks.id")})
                ORDER BY takenAt DESC LIMIT 1) AS last
     FROM tanks ORDER BY createdAt, id`,
  );
  return rows.map(({ last, ...tank }) => ({
    ...tank,
    lastReading: JSON.parse(last ?? "null") as Moment | null,
  }));
}

export function findTank(sql: Sql, id: string): Promise<Tank | undefined> {
  return sql.first("SELECT * FROM tanks WHERE id = ?", [id]);
}

export function saveTank(log: Logbook, details: TankDetails, id?: string): Promise<Tank> {
  return log.write(async (sql) => {
    const old = id === undefined ? undefined : stillThere(await findTank(sql, id), "tank");
    const updatedAt = stampAfter(old);
    const tank = { id: id ?? randomUUID(), createdAt: updatedAt, ...old, ...details, updatedAt };
    await putTanks(sql, [tank]);
    return tank;
  });
}
