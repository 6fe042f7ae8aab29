import type { Reagent } from "@/bottles/bottle";
import { listBottlesById, withKits } from "@/bottles/bottleStore";
import type { Kit } from "@/kits/kit";
import type { Kits } from "@/kits/kitStore";
import {
  ALL_TIME,
  type Point,
  type SeriesKey,
  type Span,
  listLeadIn,
  listPoints,
} from "@/series/points";
import { LOT_WINDOWS } from "@/settings/preferences";
import { stillThere } from "@/storage/failures";
import type { Sql } from "@/storage/logbook";

/** One tank's readings of one parameter, over a span. */
export type Series = {
  points: Point[];
  /** Earlier readings, enough to give the span the lot steps that the whole series would. */
  leadIn: Point[];
  /** By bottle id. */
  reagents: ReadonlyMap<string, Reagent>;
};

/** One kit's readings in a series. */
export type Line = { kit: Kit; points: Point[] };

function bottleIdsOf(points: readonly Point[]): Set<string> {
  const ids = new Set<string>();
  for (const point of points) ids.add(point.bottleId);
  return ids;
}

export async function readSeries(
  sql: Sql,
  kits: Kits,
  key: SeriesKey,
  span: Span = ALL_TIME,
): Promise<Series> {
  const points = await listPoints(sql, key, span);
  const used = bottleIdsOf(points);
  const leadIn =
    span === ALL_TIME ? [] : await listLeadIn(sql, key, span.from, used, Math.max(...LOT_WINDOWS));
  const bottles = await listBottlesById(sql, [...used, ...bottleIdsOf(leadIn)]);
  const reagents = new Map(withKits(bottles, kits).map((reagent) => [reagent.bottle.id, reagent]));
  return { points, leadIn, reagents };
}

/** The kits with a reading anywhere in the series, in the catalogue's order. */
export async function listSeriesKits(sql: Sql, kits: Kits, key: SeriesKey): Promise<Kit[]> {
  const candidates = [...kits.values()].filter(({ parameter }) => parameter === key.parameter);
  const used = await sql.all<{ id: string }>(
    `SELECT value AS id FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM bottles CROSS JOIN readings INDEXED BY readingsByBottle ON bottleId = bottles.id
       WHERE kitTypeId = value AND tankId = ?)`,
    [JSON.stringify(candidates.map(({ id }) => id)), key.tankId],
  );
  return candidates.filter((kit) => used.some(({ id }) => id === kit.id));
}

export function reagentOf({ reagents }: Pick<Series, "reagents">, { bottleId }: Point): Reagent {
  return stillThere(reagents.get(bottleId), "bottle");
}

/** Splits points by kit. The kit used first comes first. */
export function linesOf(series: Pick<Series, "points" | "reagents">): Line[] {
  const lines = new Map<string, Line>();
  for (const point of series.points) {
    const { kit } = reagentOf(series, point);
    const line = lines.get(kit.id);
    if (line) line.points.push(point);
    else lines.set(kit.id, { kit, points: [point] });
  }
  return [...lines.values()];
}
