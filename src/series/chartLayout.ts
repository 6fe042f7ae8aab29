import { expiryTest } from "@/bottles/bottle";
import { deriveIn, deriveValue } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import type { Unit } from "@/measures/units";
import { type LotChange, formatLotChange } from "@/series/lotSteps";
import { type Frame, LABEL_CHARACTER, type Size, type Spot, frameFor, thin } from "@/series/plot";
import type { Point } from "@/series/points";
import { type Line, type Series, linesOf } from "@/series/series";

const SHADE_REACH = 5;
const LABEL_ROWS = [18, 34];

export type Mark = Spot & { point: Point };
type Stretch = { from: number; to: number };

export type ChartLayout = {
  frame: Frame;
  lines: { kit: Kit; marks: Mark[] }[];
  /** Where readings were taken with an expired bottle. */
  shades: Stretch[];
  hairlines: { x: number; top: number }[];
  labels: (Spot & { text: string })[];
};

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

/** Labels the newest changes first, on two rows. One that would collide is left to the list. */
function hairlinesOf(
  changes: LotChange[],
  unit: Unit,
  frame: Frame,
): Pick<ChartLayout, "hairlines" | "labels"> {
  const labels: ChartLayout["labels"] = [];
  const rows = LABEL_ROWS.map((y) => ({ y, freeUpTo: frame.width }));
  const hairlines = [...changes].reverse().map((change) => {
    const x = frame.x(change.first.takenAt);
    if (rows.every(({ freeUpTo }) => x >= freeUpTo)) return { x, top: frame.top };

    const text = formatLotChange(change, unit);
    const half = (text.length * LABEL_CHARACTER) / 2;
    const centre = Math.max(Math.min(x, frame.right - half), half + 4);
    // On the upper row its hairline would cross a label on the lower one.
    const row = [...rows].reverse().find(({ freeUpTo }) => centre + half <= freeUpTo);
    const crosses = row === rows[0] && x >= (rows[1]?.freeUpTo ?? Infinity);
    if (!row || crosses) return { x, top: frame.top };
    row.freeUpTo = centre - half - 6;
    labels.push({ x: centre, y: row.y, text });
    return { x, top: row.y + 4 };
  });
  return { hairlines, labels };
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
    ...hairlinesOf(changes, unit, frame),
  };
}

export function markOf(point: Point, kit: Kit, unit: Unit, frame: Frame): Mark {
  return { point, x: frame.x(point.takenAt), y: frame.y(deriveIn(unit, kit, point.rawCount)) };
}
