import {
  type Conversion,
  cardCounts,
  cardValue,
  deriveIn,
  deriveValue,
  nearestCount,
} from "@/kits/conversion";
import type { KitDesign } from "@/kits/kit";
import { decimalsOf, formatFigure, tidy } from "@/measures/numbers";
import type { Parameter } from "@/measures/parameters";
import { type Unit, inUnit } from "@/measures/units";

const FEWEST_DECIMALS: Partial<Record<Unit, number>> = { dKH: 1, "meq/L": 2, pH: 1 };

/** An everyday level in each parameter's usual unit, so that a worked example looks familiar. */
const EVERYDAY: Partial<Record<Parameter, number>> = {
  alkalinity: 8,
  calcium: 420,
  magnesium: 1350,
  nitrate: 10,
  phosphate: 0.05,
  ph: 8.2,
  potassium: 400,
};

function resolvedDecimals(kit: KitDesign, unit: Unit): number {
  if (kit.colourSteps) {
    const needed = cardCounts(kit).map((count) => decimalsOf(deriveValue(kit, count)));
    return Math.min(Math.max(0, ...needed), 4);
  }
  const increment = tidy(inUnit(Math.abs(kit.factorPerStep) * kit.stepIncrement, kit.unit, unit));
  const hasFraction = unit === kit.unit && ![increment, kit.offset].every(Number.isInteger);
  const decimals = Math.min(Math.ceil(tidy(-Math.log10(increment))), 6);
  return Math.max(decimals, hasFraction && increment < 5 ? 1 : 0);
}

/** "8.0 dKH": a value in that unit, to the precision that the kit resolves. */
export function formatLevel(
  level: number,
  kit: KitDesign,
  unit: Unit,
  write = formatFigure,
): string {
  const fewest = kit.parameter === "phosphate" ? 3 : (FEWEST_DECIMALS[unit] ?? 0);
  const figure = write(level, Math.max(resolvedDecimals(kit, unit), fewest));
  return `${figure} ${unit}`;
}

export function formatValue(kit: KitDesign, count: number, unit: Unit = kit.unit): string {
  return formatLevel(deriveIn(unit, kit, count), kit, unit);
}

/** "0.50", for a kit that reads to hundredths. */
export function countDecimals(kit: KitDesign, count: number): number {
  return Math.max(kit.colourSteps ? 0 : decimalsOf(kit.stepIncrement), decimalsOf(count));
}

/** "0.48 ml left", "1 drop", "colour step 2.5" */
export function formatCount(kit: KitDesign, count: number): string {
  const figure = formatFigure(count, countDecimals(kit, count));
  if (kit.colourSteps) return `${kit.countLabel} ${figure}`;
  return `${figure} ${count === 1 && kit.countLabel === "drops" ? "drop" : kit.countLabel}`;
}

function linearSum({ factorPerStep, offset }: Conversion, count: string): string {
  const size = formatFigure(Math.abs(factorPerStep));
  if (factorPerStep < 0) return `${formatFigure(offset)} − ${size} × ${count}`;
  const product = `${count} × ${size}`;
  return offset
    ? `${product} ${offset < 0 ? "−" : "+"} ${formatFigure(Math.abs(offset))}`
    : product;
}

/** "16 × 0.6 = 9.6 dKH", and on into the unit shown where that is another. */
export function formatSum(kit: KitDesign, count: number, unit: Unit = kit.unit): string {
  const card = kit.colourSteps;
  const onCard = (step: number): string => formatFigure(cardValue(card ?? [], step));
  let sum = linearSum(kit, formatFigure(count, countDecimals(kit, count)));
  if (card) {
    sum = Number.isInteger(count)
      ? `card value ${onCard(count)}`
      : `halfway from ${onCard(Math.floor(count))} to ${onCard(Math.ceil(count))}`;
  }
  const shown = unit === kit.unit ? "" : ` = ${formatValue(kit, count, unit)}`;
  return `${sum} = ${formatValue(kit, count)}${shown}`;
}

/** "15.68 − 16 × count", or a card's values. */
export function formatConversion(conversion: Conversion): string {
  const card = conversion.colourSteps?.map(({ value }) => formatFigure(value));
  return card ? card.join(" · ") : linearSum(conversion, "count");
}

/** "0.48 ml left = 8.0 dKH", to hold against the leaflet. */
export function workedExample(kit: KitDesign): string {
  if (kit.colourSteps) return `The card reads ${formatConversion(kit)} ${kit.unit}`;
  const everyday = EVERYDAY[kit.parameter];
  const level =
    everyday && kit.parameter === "alkalinity" ? inUnit(everyday, "dKH", kit.unit) : everyday;
  const middle = (kit.minCount + kit.maxCount) / 2;
  const count = nearestCount(kit, level ? (level - kit.offset) / kit.factorPerStep : middle);
  return `${formatCount(kit, count)} = ${formatValue(kit, count)}`;
}
