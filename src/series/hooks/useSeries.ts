import type { Kit } from "@/kits/kit";
import { listKits } from "@/kits/kitStore";
import type { Parameter } from "@/measures/parameters";
import { type Latest, listLatest } from "@/series/latest";
import type { SeriesKey } from "@/series/points";
import { type Range, spanOf } from "@/series/ranges";
import { type Line, type Series, linesOf, listSeriesKits, readSeries } from "@/series/series";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";
import type { Tank } from "@/tanks/tank";
import { findTank } from "@/tanks/tankStore";

export type TankOverview = { tank: Tank; latest: Map<Parameter, Latest> };

export type RangedSeries = {
  seriesKey: SeriesKey;
  tank: Tank;
  range: Range;
  series: Series;
  /** Those of the whole series, in an order that does not change with the range. */
  kits: Kit[];
};

export function useTankOverview(id: string): LogQuery<TankOverview> {
  return useLogQuery(["tankOverview", id], async (sql) => {
    const tank = await findTank(sql, id);
    return tank && { tank, latest: await listLatest(sql, id) };
  });
}

/** With no range asked for: 90 days, or all when those are empty. */
export function useRangedSeries(
  tankId: string,
  parameter: Parameter | undefined,
  asked: Range | undefined,
): LogQuery<RangedSeries> {
  return useLogQuery(
    ["series", tankId, parameter, asked],
    async (sql) => {
      const tank = await findTank(sql, tankId);
      if (!tank || !parameter) return undefined;
      const key = { tankId, parameter };
      const catalogue = await listKits(sql);
      const kits = await listSeriesKits(sql, catalogue, key);
      const read = async (range: Range): Promise<RangedSeries> => ({
        seriesKey: key,
        tank,
        range,
        kits,
        series: await readSeries(sql, catalogue, key, spanOf(range)),
      });
      const found = await read(asked ?? "90d");
      return asked || found.series.points.length > 0 ? found : read("all");
    },
    { keepShowing: true },
  );
}

/** Keeps a parameter's 90-day chart read, so that it opens in its first frame. */
export function useChartAhead(
  tankId: string,
  parameter: Parameter,
  latest: Latest | undefined,
): void {
  // Without a recent reading the chart would show the whole series, which is too much to read on a guess.
  const recent = latest !== undefined && latest.takenAt >= spanOf("90d").from;
  useRangedSeries(tankId, recent ? parameter : undefined, undefined);
}

export function useWholeLines(key: SeriesKey): LogQuery<Line[]> {
  return useLogQuery(["lines", key], async (sql) =>
    linesOf(await readSeries(sql, await listKits(sql), key)),
  );
}
