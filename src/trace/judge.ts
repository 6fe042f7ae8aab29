import { deriveIn, incrementAt } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { TOLERANCE, tidy } from "@/measures/numbers";
import { inUnit } from "@/measures/units";
import { SAME_WATER_MS, kitOffset, pairUp, pairingOf } from "@/series/kitOffset";
import type { Point } from "@/series/points";
import { type Series, linesOf, reagentOf } from "@/series/series";
import { median } from "d3-array";

export const MOST_FOR_USUAL = 5;
const FEWEST_FOR_USUAL = 3;

export type Finding = "tooFew" | "inLine" | "tank" | "reagent" | "cannotTell";

/** Levels are in the unit of the traced reading's kit. */
export type Usual = { level: number; change: number; countChange: number };

export type Witness = {
  point: Point;
  /** The other kit's mean offset from this one, which is taken off. 0 for the same kit. */
  offset: number;
  /** How far the witness stands from the usual level. */
  moved: number;
};

export type Judgement = { finding: Finding; usual: Usual | null; witness: Witness | null };

/** `earlier` holds the kit's latest readings in the tank from more than two hours before. */
function usualOf(point: Point, kit: Kit, earlier: readonly Point[]): Usual | null {
  if (earlier.length < FEWEST_FOR_USUAL) return null;
  const valueOf = ({ rawCount }: Point): number => deriveIn(kit.unit, kit, rawCount);
  const level = median(earlier, valueOf) ?? NaN;
  const count = median(earlier, ({ rawCount }) => rawCount) ?? NaN;
  return { level, change: tidy(valueOf(point) - level), countChange: tidy(point.rawCount - count) };
}

/** Tests of the same water from other bottles, nearest first. */
export function sameWater(point: Point, { points }: Series): Point[] {
  const gap = (other: Point): number => Math.abs(other.takenAt - point.takenAt);
  return points
    .filter((other) => other.bottleId !== point.bottleId && gap(other) <= SAME_WATER_MS)
    .sort((a, b) => gap(a) - gap(b));
}

/** How much higher the other kit reads, by the pairs that include neither of these two readings. */
function offsetBesides(
  point: Point,
  other: Point,
  kit: Kit,
  otherKit: Kit,
  series: Series,
): number | null {
  const [a, b] = linesOf(series).filter((line) => [kit.id, otherKit.id].includes(line.kit.id));
  if (!a || !b) return null;
  const pairs = pairUp(a.points, b.points).filter((pair) =>
    pair.every(({ id }) => id !== point.id && id !== other.id),
  );
  const offset = kitOffset(pairingOf(a, b, pairs), kit.unit);
  return offset && (a.kit.id === kit.id ? offset : -offset);
}

function witnessOf(point: Point, kit: Kit, usual: Usual, series: Series): Witness | null {
  for (const other of sameWater(point, series)) {
    const otherKit = reagentOf(series, other).kit;
    let offset: number | null = 0;
    if (otherKit.id !== kit.id) {
      const increment = inUnit(incrementAt(otherKit, other.rawCount), otherKit.unit, kit.unit);
      const fineEnough = increment <= Math.abs(usual.change) + TOLERANCE;
      offset = fineEnough ? offsetBesides(point, other, kit, otherKit, series) : null;
    }
    if (offset === null) continue;
    const moved = tidy(deriveIn(kit.unit, otherKit, other.rawCount) - offset - usual.level);
    return { point: other, offset, moved };
  }
  return null;
}

/**
 * Tank or reagent? Only a test of the same water decides: nothing about the bottle is an input.
 * `series` must be the whole one if another kit tested the same water, since its pairs are needed.
 */
export function judge(
  point: Point,
  kit: Kit,
  earlier: readonly Point[],
  series: Series,
): Judgement {
  const usual = usualOf(point, kit, earlier);
  if (!usual) return { finding: "tooFew", usual, witness: null };
  const witness = witnessOf(point, kit, usual, series);
  if (Math.abs(usual.countChange) <= kit.stepIncrement + TOLERANCE) {
    return { finding: "inLine", usual, witness };
  }
  if (!witness) return { finding: "cannotTell", usual, witness };
  const followed =
    witness.moved * Math.sign(usual.change) >= Math.abs(usual.change) / 2 - TOLERANCE;
  return { finding: followed ? "tank" : "reagent", usual, witness };
}
