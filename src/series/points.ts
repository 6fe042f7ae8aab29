import type { Parameter } from "@/measures/parameters";
import type { Reading } from "@/readings/reading";
import type { Sql } from "@/storage/logbook";
import type { SQLiteBindValue } from "expo-sqlite";

/** As much of a reading as a series needs. Lists of points are ordered by `takenAt`, then id. */
export type Point = Pick<Reading, "id" | "bottleId" | "takenAt" | "utcOffsetMinutes" | "rawCount">;

export type SeriesKey = { tankId: string; parameter: Parameter };

/** Both ends are included. */
export type Span = { from: number; to: number };

export const ALL_TIME: Span = { from: -8.64e15, to: 8.64e15 };

type Packed = [string, string, number, number, number];

/** The rows cross from SQLite as one JSON text, which is several times faster than one by one. */
export async function selectPoints(
  sql: Sql,
  query: string,
  params: SQLiteBindValue[],
): Promise<Point[]> {
  const row = await sql.first<{ packed: string }>(
    `SELECT json_group_array(json_array(id, bottleId, takenAt, utcOffsetMinutes, rawCount)) AS packed
     FROM (SELECT r.id, r.bottleId, r.takenAt, r.utcOffsetMinutes, r.rawCount ${query})`,
    params,
  );
  return (JSON.parse(row?.packed ?? "[]") as Packed[]).map((packed) => ({
    id: packed[0],
    bottleId: packed[1],
    takenAt: packed[2],
    utcOffsetMinutes: packed[3],
    rawCount: packed[4],
  }));
}

export function listPoints(
  sql: Sql,
  { tankId, parameter }: SeriesKey,
  span: Span,
): Promise<Point[]> {
  return selectPoints(
    sql,
    "FROM readings r WHERE tankId = ? AND parameter = ? AND takenAt BETWEEN ? AND ? ORDER BY takenAt, id",
    [tankId, parameter, span.from, span.to],
  );
}

/**
 * The few earlier readings that the lot steps of a span depend on: the last ones of each bottle used in
 * it, and of the bottle that each of those kits used just before it.
 */
export function listLeadIn(
  sql: Sql,
  { tankId, parameter }: SeriesKey,
  before: number,
  bottleIds: Iterable<string>,
  perBottle: number,
): Promise<Point[]> {
  return selectPoints(
    sql,
    `FROM (
       SELECT value AS bottleId FROM json_each(?4)
       UNION
       SELECT (SELECT bottleId FROM readings CROSS JOIN bottles ON bottles.id = bottleId
               WHERE tankId = ?1 AND parameter = ?2 AND takenAt < ?3 AND kitTypeId = kit.id
               ORDER BY takenAt DESC, readings.id DESC LIMIT 1)
       FROM (SELECT DISTINCT kitTypeId AS id FROM bottles
             WHERE id IN (SELECT value FROM json_each(?4))) AS kit
     ) AS needed
     CROSS JOIN readings r ON r.rowid IN (
       SELECT rowid FROM readings INDEXED BY readingsByBottle
       WHERE bottleId = needed.bottleId AND tankId = ?1 AND takenAt < ?3
       ORDER BY takenAt DESC, id DESC LIMIT ?5)
     ORDER BY r.takenAt, r.id`,
    [tankId, parameter, before, JSON.stringify([...bottleIds]), perBottle],
  );
}
