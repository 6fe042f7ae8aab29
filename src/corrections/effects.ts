import type { Proposal } from "@/corrections/proposal";
import type { TankScope } from "@/corrections/scope";
import { deriveIn } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { TOLERANCE, tidy } from "@/measures/numbers";
import type { Unit } from "@/measures/units";
import { type Pairing, kitOffset } from "@/series/kitOffset";
import { type LotChange, lotStep } from "@/series/lotSteps";
import type { Point } from "@/series/points";
import { greatest } from "d3-array";

/** 6 for 0.6 is an easy slip, so a change past this share of the latest value is called out. */
const LARGE_CHANGE = 0.25;

/** A figure on each side of the correction. Null where it does not exist on that side. */
export type Shift = { before: number | null; after: number | null };

export type TankEffects = {
  /** The change that is furthest from zero, with its sign. */
  largest: number;
  /** Oldest first. `first` is the new bottle's first reading. */
  lots: (Shift & { first: Point })[];
  offsets: (Shift & { a: Kit; b: Kit })[];
};

function differs({ before, after }: Shift): boolean {
  return before === null || after === null
    ? before !== after
    : Math.abs(after - before) > TOLERANCE;
}

/** What a proposal would do to the latest value that it reaches in a tank. */
export function latestShift(
  { scope, target }: Proposal,
  tank: TankScope,
  unit: Unit,
): { before: number; after: number; isLarge: boolean } {
  const before = deriveIn(unit, scope.source, tank.latest.rawCount);
  const after = deriveIn(unit, target, tank.latest.rawCount);
  return {
    before,
    after,
    isLarge: Math.abs(after - before) > Math.abs(before) * LARGE_CHANGE + TOLERANCE,
  };
}

/** What else it would change there, in the unit shown. */
export function effectsOf({ scope, target }: Proposal, tank: TankScope, unit: Unit): TankEffects {
  const { source, destination, whole } = scope;
  const corrected = (kit: Kit): Kit =>
    kit.id === (whole ? source : destination).id ? target : kit;
  const change = (count: number): number =>
    deriveIn(unit, target, count) - deriveIn(unit, source, count);

  const lots = new Map<string, TankEffects["lots"][number]>();
  const noteLot = (lot: LotChange, side: keyof Shift, kit: Kit): void => {
    const entry = lots.get(lot.first.id) ?? { first: lot.first, before: null, after: null };
    entry[side] = lotStep(lot, kit, unit);
    lots.set(lot.first.id, entry);
  };
  for (const lot of tank.before.lots) noteLot(lot, "before", lot.kit);
  for (const lot of tank.after.lots) noteLot(lot, "after", corrected(lot.kit));

  const sameKits = (x: Pairing, y: Pairing): boolean =>
    [x.a.id, x.b.id].every((id) => id === y.a.id || id === y.b.id);
  const offsets: TankEffects["offsets"] = tank.after.pairings.map((pairing) => {
    const old = tank.before.pairings.find((other) => sameKits(other, pairing));
    const before = old ? kitOffset(old, unit) : null;
    const [a, b] = [corrected(pairing.a), corrected(pairing.b)];
    // Moving a bottle can change which kit was used first, and with it the sign.
    const sign = old?.a.id === pairing.a.id ? 1 : -1;
    return { a, b, before: before && before * sign, after: kitOffset({ ...pairing, a, b }, unit) };
  });
  for (const old of tank.before.pairings) {
    if (tank.after.pairings.some((pairing) => sameKits(old, pairing))) continue;
    offsets.push({ a: old.a, b: old.b, before: kitOffset(old, unit), after: null });
  }

  return {
    largest: tidy(greatest([...tank.counts.keys()].map(change), (each) => Math.abs(each)) ?? 0),
    lots: [...lots.values()].filter(differs).sort((x, y) => x.first.takenAt - y.first.takenAt),
    offsets: offsets.filter(differs),
  };
}
