import { TOLERANCE, formatFigure, isMultiple, tidy } from "@/measures/numbers";
import { type Unit, inUnit } from "@/measures/units";

export type ColourStep = { step: number; value: number };

/** What turns a count into a value. `colourSteps` is null for a linear kit. */
export type Conversion = {
  factorPerStep: number;
  offset: number;
  colourSteps: ColourStep[] | null;
};

export type CountRange = { minCount: number; maxCount: number; stepIncrement: number };

export function cardValue(card: readonly ColourStep[], step: number): number {
  return card.find((entry) => entry.step === step)?.value ?? NaN;
}

/** The one place where a count becomes a value. NaN when the count is not on a colour card. */
export function deriveValue(
  { factorPerStep, offset, colourSteps }: Conversion,
  count: number,
): number {
  if (!colourSteps) return tidy(count * factorPerStep + offset);
  if (!isMultiple(count, 0.5)) return NaN;
  const below = cardValue(colourSteps, Math.floor(count));
  return tidy((below + cardValue(colourSteps, Math.ceil(count))) / 2);
}

export function deriveIn(unit: Unit, kit: Conversion & { unit: Unit }, count: number): number {
  return inUnit(deriveValue(kit, count), kit.unit, unit);
}

export function conversionOf({ factorPerStep, offset, colourSteps }: Conversion): Conversion {
  return { factorPerStep, offset, colourSteps };
}

export function sameConversion(a: Conversion, b: Conversion): boolean {
  const card = (conversion: Conversion): string | undefined =>
    conversion.colourSteps?.map(({ step, value }) => `${step}:${value}`).join();
  return a.factorPerStep === b.factorPerStep && a.offset === b.offset && card(a) === card(b);
}

/** Why a kit cannot have given this count, or null if it can. */
export function countProblem(kit: Conversion & CountRange, count: number): string | null {
  if (count < kit.minCount - TOLERANCE || count > kit.maxCount + TOLERANCE) {
    return `This kit reads from ${formatFigure(kit.minCount)} to ${formatFigure(kit.maxCount)}.`;
  }
  if (!isMultiple(count, kit.stepIncrement)) {
    return `This kit reads in steps of ${formatFigure(kit.stepIncrement)}.`;
  }
  return Number.isNaN(deriveValue(kit, count)) ? "That step is not on this kit's card." : null;
}

/** The count that the kit can give which is nearest to this one. */
export function nearestCount(
  { minCount, maxCount, stepIncrement }: CountRange,
  count: number,
): number {
  const lowest = Math.ceil(tidy(minCount / stepIncrement));
  const highest = Math.floor(tidy(maxCount / stepIncrement));
  const steps = Math.min(Math.max(Math.round(count / stepIncrement), lowest), highest);
  return tidy(steps * stepIncrement);
}

/** Every count that a colour kit can give, half steps included. */
export function cardCounts(kit: Conversion & CountRange): number[] {
  return (kit.colourSteps ?? [])
    .flatMap(({ step }) => [step, step + 0.5])
    .filter((count) => countProblem(kit, count) === null);
}

/** How far the value moves for one increment from this count. On a card, the wider way. */
export function incrementAt(kit: Conversion & CountRange, count: number): number {
  const gap = (by: number): number =>
    Math.abs(deriveValue(kit, count + by) - deriveValue(kit, count)) || 0;
  return tidy(Math.max(gap(kit.stepIncrement), gap(-kit.stepIncrement)));
}
