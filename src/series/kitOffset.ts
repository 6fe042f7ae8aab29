import { deriveIn } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { MINUTE_MS } from "@/measures/calendar";
import { tidy } from "@/measures/numbers";
import { type Unit, formatOffset } from "@/measures/units";
import type { Point } from "@/series/points";
import type { Line } from "@/series/series";

/** Two tests this close together are taken to be of the same water. */
export const SAME_WATER_MS = 120 * MINUTE_MS;
const FEWEST_PAIRS = 3;

export type Pair = [a: Point, b: Point];

/** How often each count occurs. A long log has few distinct counts, so sums over this are instant. */
export type Tally = Map<number, number>;

/** The paired readings of two kits. Which they are does not depend on the conversions. */
export type Pairing = { a: Kit; b: Kit; pairs: number; countsA: Tally; countsB: Tally };

export function tallyOf(points: readonly Point[]): Tally {
  const tally: Tally = new Map();
  for (const { rawCount } of points) tally.set(rawCount, (tally.get(rawCount) ?? 0) + 1);
  return tally;
}

/** Closest first, each reading once. Ties go to the earlier A, then the earlier B. */
export function pairUp(as: readonly Point[], bs: readonly Point[]): Pair[] {
  const candidates: { gap: number; a: Point; b: Point }[] = [];
  let start = 0;
  for (const a of as) {
    while ((bs[start]?.takenAt ?? Infinity) < a.takenAt - SAME_WATER_MS) start++;
    for (let at = start, b = bs[at]; b && b.takenAt <= a.takenAt + SAME_WATER_MS; b = bs[++at]) {
      candidates.push({ gap: Math.abs(a.takenAt - b.takenAt), a, b });
    }
  }
  const taken = new Set<Point>();
  const pairs: Pair[] = [];
  // The sort is stable, and the candidates were found in the order that breaks ties.
  for (const { a, b } of candidates.sort((x, y) => x.gap - y.gap)) {
    if (taken.has(a) || taken.has(b)) continue;
    taken.add(a).add(b);
    pairs.push([a, b]);
  }
  return pairs;
}

export function pairingOf(a: Line, b: Line, pairs: Pair[] = pairUp(a.points, b.points)): Pairing {
  return {
    a: a.kit,
    b: b.kit,
    pairs: pairs.length,
    countsA: tallyOf(pairs.map((pair) => pair[0])),
    countsB: tallyOf(pairs.map((pair) => pair[1])),
  };
}

/** mean(B − A), or null with too few pairs. */
export function kitOffset({ a, b, pairs, countsA, countsB }: Pairing, unit: Unit): number | null {
  if (pairs < FEWEST_PAIRS) return null;
  const total = (kit: Kit, tally: Tally): number =>
    [...tally].reduce((sum, [count, times]) => sum + deriveIn(unit, kit, count) * times, 0);
  return tidy((total(b, countsB) - total(a, countsA)) / pairs);
}

/** "Kit B reads −0.3 dKH vs Kit A (5 pairs)" */
export function formatPairing(pairing: Pairing, unit: Unit): string {
  const { a, b, pairs } = pairing;
  const offset = kitOffset(pairing, unit);
  if (offset === null) return "Not enough pairs";
  return `${b.name} reads ${formatOffset(offset, a.parameter, unit)} vs ${a.name} (${pairs} pairs)`;
}
