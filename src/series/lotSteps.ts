import { deriveValue } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { tidy } from "@/measures/numbers";
import { type Unit, formatStep, inUnit } from "@/measures/units";
import type { Point } from "@/series/points";
import { type Line, type Series, linesOf } from "@/series/series";
import { mean } from "d3-array";

/** The readings either side of a bottle's first. Which they are does not depend on the conversion. */
export type LotChange = { kit: Kit; first: Point; before: Point[]; after: Point[] };

export function lotChangesOfLine({ kit, points }: Line, windowN: number): LotChange[] {
  const changes: LotChange[] = [];
  const byBottle = new Map<string, Point[]>();
  let previous: Point[] | undefined;
  for (const point of points) {
    let own = byBottle.get(point.bottleId);
    if (!own) {
      own = [];
      byBottle.set(point.bottleId, own);
      if (previous)
        changes.push({ kit, first: point, before: previous.slice(-windowN), after: own });
    }
    own.push(point);
    previous = own;
  }
  return changes.map((change) => ({ ...change, after: change.after.slice(0, windowN) }));
}

/** The lot changes within a series' span, oldest first. */
export function lotChangesOf({ points, leadIn, reagents }: Series, windowN: number): LotChange[] {
  const start = points[0]?.takenAt ?? Infinity;
  return linesOf({ points: leadIn.concat(points), reagents })
    .flatMap((line) => lotChangesOfLine(line, windowN))
    .filter(({ first }) => first.takenAt >= start)
    .sort((a, b) => a.first.takenAt - b.first.takenAt);
}

/** mean(first N of the new bottle) − mean(last N of the old one) */
export function lotStep({ before, after }: LotChange, kit: Kit, unit: Unit): number {
  const level = (points: Point[]): number =>
    mean(points, ({ rawCount }) => deriveValue(kit, rawCount)) ?? NaN;
  return tidy(inUnit(level(after) - level(before), kit.unit, unit));
}

/** "+0.50 dKH, n=3/3" */
export function formatLotChange(change: LotChange, unit: Unit): string {
  const { kit, before, after } = change;
  const step = formatStep(lotStep(change, kit, unit), kit.parameter, unit);
  return `${step}, n=${before.length}/${after.length}`;
}
