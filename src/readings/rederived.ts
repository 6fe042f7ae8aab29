import { deriveValue, sameConversion } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { formatValue } from "@/kits/wording";
import { formatFigure } from "@/measures/numbers";
import type { Unit } from "@/measures/units";
import type { Reading } from "@/readings/reading";

export type Rederivation = {
  /** "re-derived (factor was 0.5)" */
  note: string;
  /** "logged as 8.0", unless an edit has put the count off the card it was logged with. */
  loggedAs: string | null;
};

function whatChanged(then: Kit, now: Kit, count: number): string {
  if (then.colourSteps) {
    const value = deriveValue(then, count);
    return Number.isNaN(value) ? "the card was shorter" : `colour value was ${formatFigure(value)}`;
  }
  const factor = `factor was ${formatFigure(then.factorPerStep)}`;
  const offset = `offset was ${formatFigure(then.offset)}`;
  if (then.offset === now.offset) return factor;
  return then.factorPerStep === now.factorPerStep ? offset : `${factor}, ${offset}`;
}

/** How a reading stood when it was logged, or null if its kit has not changed since. */
export function rederivationOf(reading: Reading, kit: Kit, shown: Unit): Rederivation | null {
  const then: Kit = {
    ...kit,
    factorPerStep: reading.factorSnapshot,
    offset: reading.offsetSnapshot,
    colourSteps: kit.colourSteps && (reading.colourStepsSnapshot ?? kit.colourSteps),
    unit: reading.unitSnapshot,
  };
  if (reading.kitRevision === kit.revision && sameConversion(then, kit) && then.unit === kit.unit) {
    return null;
  }
  const value = formatValue(then, reading.rawCount, shown);
  const figure = shown === kit.unit ? value.replace(` ${shown}`, "") : value;
  return {
    note: `re-derived (${whatChanged(then, kit, reading.rawCount)})`,
    loggedAs: Number.isNaN(deriveValue(then, reading.rawCount)) ? null : `logged as ${figure}`,
  };
}
