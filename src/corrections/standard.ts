import { type Conversion, deriveValue } from "@/kits/conversion";
import { tidy } from "@/measures/numbers";

/** More figures than any hobby test resolves, and few enough to read. */
function trimmed(value: number): number {
  return tidy(Number(value.toPrecision(6)));
}

/**
 * The two conversions that make `count` read as `known`. Scaled suits reagent of the wrong strength, and
 * is null when the kit read 0. Shifted suits an error that is the same at every level.
 */
export function fitToStandard(
  present: Conversion,
  known: number,
  count: number,
): { scaled: Conversion | null; shifted: Conversion } {
  const read = deriveValue(present, count);
  const { factorPerStep, offset, colourSteps } = present;
  const mapCard = (change: (value: number) => number): Conversion => ({
    ...present,
    colourSteps:
      colourSteps &&
      colourSteps.map(({ step, value }) => ({ step, value: trimmed(change(value)) })),
  });
  const scale = (value: number): number => (value * known) / read;
  const shift = (value: number): number => value + known - read;
  const scaled = colourSteps
    ? mapCard(scale)
    : { factorPerStep: trimmed(scale(factorPerStep)), offset: trimmed(scale(offset)), colourSteps };
  const shifted = colourSteps
    ? mapCard(shift)
    : { factorPerStep, offset: trimmed(shift(offset)), colourSteps };
  return { scaled: read > 0 ? scaled : null, shifted };
}
