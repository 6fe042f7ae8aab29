import { listKits } from "@/kits/kitStore";
import { DAY_MS, dayOf } from "@/measures/calendar";
import type { ReadingInFull } from "@/readings/readingStore";
import { SAME_WATER_MS } from "@/series/kitOffset";
import { type LotChange, lotChangesOf } from "@/series/lotSteps";
import { type Point, selectPoints } from "@/series/points";
import { type Series, readSeries, reagentOf } from "@/series/series";
import type { Sql } from "@/storage/logbook";
import { type Judgement, MOST_FOR_USUAL, judge, sameWater } from "@/trace/judge";

export type Evidence = Judgement & {
  /** Holds the readings of the same water. */
  series: Series;
  /** The nearest test of the same water from another bottle, whether or not it can be a witness. */
  nearest: Point | undefined;
  /** 1 for the first reading stored for the bottle, in any tank. */
  testNumber: number;
  /** Set if this is among the bottle's first N readings in the tank. */
  lotChange: LotChange | undefined;
  /** What the same bottle read in other tanks that day. */
  elsewhere: (Point & { tankName: string })[];
};

export async function gatherEvidence(
  sql: Sql,
  { reading, kit }: ReadingInFull,
  windowN: number,
): Promise<Evidence> {
  const { id, tankId, bottleId, parameter, takenAt } = reading;
  const key = { tankId, parameter };
  const kits = await listKits(sql);

  const earlier = await selectPoints(
    sql,
    `FROM readings r CROSS JOIN bottles ON bottles.id = bottleId
     WHERE tankId = ? AND parameter = ? AND takenAt < ? AND kitTypeId = ?
     ORDER BY takenAt DESC, r.id DESC LIMIT ?`,
    [tankId, parameter, takenAt - SAME_WATER_MS, kit.id, MOST_FOR_USUAL],
  );
  const near = await readSeries(sql, kits, key, {
    from: takenAt - SAME_WATER_MS,
    to: takenAt + SAME_WATER_MS,
  });
  const others = sameWater(reading, near);
  const needsPairs = others.some((other) => reagentOf(near, other).kit.id !== kit.id);
  const series = needsPairs ? await readSeries(sql, kits, key) : near;

  const opening = await selectPoints(
    sql,
    `FROM readings r INDEXED BY readingsByBottle WHERE bottleId = ? AND tankId = ?
     ORDER BY takenAt, id LIMIT ?`,
    [bottleId, tankId, windowN],
  );
  const span = { from: opening[0]?.takenAt ?? takenAt, to: opening.at(-1)?.takenAt ?? takenAt };
  const lotChange = opening.some((point) => point.id === id)
    ? lotChangesOf(await readSeries(sql, kits, key, span), windowN).find(
        ({ first }) => first.bottleId === bottleId,
      )
    : undefined;

  const place = await sql.first<{ testNumber: number }>(
    "SELECT count(*) AS testNumber FROM readings WHERE bottleId = ? AND (takenAt, id) <= (?, ?)",
    [bottleId, takenAt, id],
  );
  const around = await sql.all<Evidence["elsewhere"][number]>(
    `SELECT r.id, bottleId, takenAt, utcOffsetMinutes, rawCount, name AS tankName
     FROM readings r CROSS JOIN tanks ON tanks.id = tankId
     WHERE bottleId = ? AND tankId <> ? AND takenAt BETWEEN ? AND ? ORDER BY takenAt, r.id`,
    [bottleId, tankId, takenAt - 2 * DAY_MS, takenAt + 2 * DAY_MS],
  );

  return {
    ...judge(reading, kit, earlier, series),
    series,
    nearest: others[0],
    testNumber: place?.testNumber ?? 1,
    lotChange,
    elsewhere: around.filter((point) => dayOf(point) === dayOf(reading)),
  };
}
