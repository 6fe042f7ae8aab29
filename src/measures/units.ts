import { formatSigned, roundTo } from "@/measures/numbers";
import type { Parameter } from "@/measures/parameters";

export const ALKALINITY_UNITS = ["dKH", "meq/L", "ppm"] as const;
export const UNITS = [...ALKALINITY_UNITS, "mg/L", "pH"] as const;

export type Unit = (typeof UNITS)[number];

/** 1 meq/L = 2.8 dKH = 50 ppm CaCO₃. Test kits treat ppm and mg/L as the same. */
const RATIO: Record<Unit, number> = { dKH: 2.8, "meq/L": 1, ppm: 50, "mg/L": 50, pH: 1 };

/** The units that a kit may give for a parameter, the usual one first. */
export function unitsOf(parameter: Parameter): readonly [Unit, ...Unit[]] {
  if (parameter === "alkalinity") return ALKALINITY_UNITS;
  return parameter === "ph" ? ["pH"] : ["ppm", "mg/L"];
}

export function inUnit(value: number, from: Unit, to: Unit): number {
  return from === to ? value : (value * RATIO[to]) / RATIO[from];
}

function stepDecimals(parameter: Parameter): number {
  return parameter === "phosphate" ? 3 : 2;
}

/** "+0.50 dKH" */
export function formatStep(step: number, parameter: Parameter, unit: Unit): string {
  return `${formatSigned(step, stepDecimals(parameter))} ${unit}`;
}

/** "−0.3 dKH": rounded as a step is, without trailing zeros. */
export function formatOffset(offset: number, parameter: Parameter, unit: Unit): string {
  return `${formatSigned(roundTo(offset, stepDecimals(parameter)))} ${unit}`;
}
