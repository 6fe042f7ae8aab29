import { expiryTest } from "@/bottles/bottle";
import { deriveIn, deriveValue } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import type { Unit } from "@/measures/units";
import { type Hairlines, placeHairlines } from "@/series/hairlines";
import { type LotChange, formatLotChange } from "@/series/lotSteps";
import { type Frame, type Size, type Spot, frameFor, thin } from "@/series/plot";
import type { Point } from "@/series/points";
import { type Line, type Series, linesOf } from "@/series/series";

const SHADE_REACH = 5;

export type Mark = Spot & { point: Point };
type Stretch = { from: number; to: number };

export type ChartLayout = {
  frame: Frame;
  lines: { kit: Kit; marks: Mark[] }[];
  /** Where readings were taken with an expired bottle. */
  shades: Stretch[];
} & Hairlines;

function shadesOf(lines: Line[], series: Series, frame: Frame): Stretch[] {
  const isExpired = new Map(
    [...series.reagents].map(([id, { bottle }]) => [id, expiryTest(bottle)]),
  );
  const runs: Stretch[] = [];
  for (const { points } of lines) {
    let run: Stretch | undefined;
    for (const point of points) {
      if (!isExpired.get(point.bottleId)?.(point)) run = undefined;
      else if (run) run.to = point.takenAt;
      else runs.push((run = { from: point.takenAt, to: point.takenAt }));
    }
  }
  const shades: Stretch[] = [];
  for (const run of runs.sort((a, b) => a.from - b.from)) {
    const from = frame.x(run.from) - SHADE_REACH;
    const to = frame.x(run.to) + SHADE_REACH;
    const last = shades.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else shades.push({ from, to });
  }
  return shades;
}

/** Everything that the chart draws, for a series with at least one point. */
export function layOutChart(
  series: Series,
  changes: LotChange[],
  unit: Unit,
  size: Size,
): ChartLayout | null {
  const first = series.points[0];
  const last = series.points.at(-1);
  if (!first || !last) return null;

  const lines = linesOf(series);
  const thinned = lines.map(({ kit, points }) => ({
    kit,
    points: thin(points, size.width, (count) => deriveValue(kit, count)),
  }));
  const values = thinned.flatMap(({ kit, points }) =>
    points.map(({ rawCount }) => deriveIn(unit, kit, rawCount)),
  );
  const frame = frameFor(size, first, last, values, changes.length > 0 ? 46 : 20);
  return {
    frame,
    lines: thinned.map(({ kit, points }) => ({
      kit,
      marks: points.map((point) => markOf(point, kit, unit, frame)),
    })),
    shades: shadesOf(lines, series, frame),
    ...placeHairlines(
      changes,
      frame,
      (change) => frame.x(change.first.takenAt),
      (change) => formatLotChange(change, unit),
    ),
  };
}

export function markOf(point: Point, kit: Kit, unit: Unit, frame: Frame): Mark {
  return { point, x: frame.x(point.takenAt), y: frame.y(deriveIn(unit, kit, point.rawCount)) };
}
