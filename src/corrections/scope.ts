import type { Bottle } from "@/bottles/bottle";
import type { Basis } from "@/corrections/basis";
import { deriveValue } from "@/kits/conversion";
import type { Correction } from "@/kits/history";
import { type Kit, nameWith } from "@/kits/kit";
import { type Pairing, type Tally, pairingOf, tallyOf } from "@/series/kitOffset";
import { type LotChange, lotChangesOfLine } from "@/series/lotSteps";
import { thin } from "@/series/plot";
import type { Point } from "@/series/points";
import { type Line, type Series, linesOf } from "@/series/series";
import type { Tank } from "@/tanks/tank";
import { randomUUID } from "expo-crypto";

const SKETCH_COLUMNS = 80;

/** The lot changes and kit pairings of a tank that involve the kits at stake. */
export type Comparisons = { lots: LotChange[]; pairings: Pairing[] };

export type TankScope = {
  tank: Tank;
  first: Point;
  latest: Point;
  counts: Tally;
  readingCount: number;
  /** The readings at stake, thinned for a small chart. */
  sketch: Point[];
  before: Comparisons;
  after: Comparisons;
};

/**
 * Which readings a correction reaches, and how they group before and after. None of this depends on the
 * new conversion, so it is worked out once and typing costs next to nothing.
 */
export type Scope = {
  edition: number;
  kind: Correction["kind"];
  source: Kit;
  /** The kit that the bottles will belong to. Unless this is a move, it still has the old conversion. */
  destination: Kit;
  bottles: Bottle[];
  /** The source's line carries on as the destination's. */
  whole: boolean;
  tanks: TankScope[];
};

function compare(lines: Line[], atStake: Kit[], windowN: number): Comparisons {
  const involved = (line: Line): boolean => atStake.some(({ id }) => id === line.kit.id);
  return {
    lots: lines.filter(involved).flatMap((line) => lotChangesOfLine(line, windowN)),
    pairings: lines.flatMap((a, at) =>
      lines
        .slice(at + 1)
        .filter((b) => involved(a) || involved(b))
        .map((b) => pairingOf(a, b)),
    ),
  };
}

function refiled(series: Series, bottleIds: ReadonlySet<string>, kit: Kit): Series {
  const reagents = new Map(series.reagents);
  for (const [id, { bottle }] of reagents) if (bottleIds.has(id)) reagents.set(id, { bottle, kit });
  return { ...series, reagents };
}

function copyOf(source: Kit, bottles: Bottle[], whole: boolean): Kit {
  const [only, second] = bottles;
  const remark = whole
    ? "corrected"
    : only && !second
      ? `lot ${only.lot}`
      : `${bottles.length} lots`;
  return { ...source, id: randomUUID(), name: nameWith(source.name, remark), isBuiltIn: false };
}

/** `moveTo` files the bottles under another kit. Without it, their conversion is corrected. */
export function scopeOf(
  basis: Basis,
  bottleIds: readonly string[] | "all",
  windowN: number,
  moveTo?: Kit,
): Scope {
  const source = basis.kit;
  const bottles = basis.bottles.filter(({ id }) => bottleIds === "all" || bottleIds.includes(id));
  const chosen = new Set(bottles.map(({ id }) => id));
  const whole = !moveTo && bottles.length === basis.bottles.length;
  const kind = moveTo ? "move" : whole && !source.isBuiltIn ? "correct" : "copy";
  const destination = moveTo ?? (kind === "copy" ? copyOf(source, bottles, whole) : source);

  const tanks = basis.tanks.flatMap(({ tank, series }): TankScope[] => {
    const points = series.points.filter(({ bottleId }) => chosen.has(bottleId));
    const first = points[0];
    const latest = points.at(-1);
    if (!first || !latest) return [];
    const atStake = [source, destination];
    const before = compare(linesOf(series), atStake, windowN);
    const after = whole
      ? before
      : compare(linesOf(refiled(series, chosen, destination)), atStake, windowN);
    const sketch = thin(points, SKETCH_COLUMNS, (count) => deriveValue(source, count));
    const counts = tallyOf(points);
    return [{ tank, first, latest, counts, readingCount: points.length, sketch, before, after }];
  });
  return { edition: basis.edition, kind, source, destination, bottles, whole, tanks };
}
