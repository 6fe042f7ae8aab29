import { type ColourStep, type Conversion, deriveValue, nearestCount } from "@/kits/conversion";
import {
  figureField,
  idField,
  instantField,
  orNull,
  positiveField,
  textField,
  wholeField,
} from "@/measures/fields";
import { TOLERANCE, formatFigure } from "@/measures/numbers";
import { PARAMETERS } from "@/measures/parameters";
import { UNITS, unitsOf } from "@/measures/units";
import { z } from "zod";

export const MAX_CARD_STEPS = 50;
export const COUNT_KINDS = ["drops", "colourStep"] as const;

export const cardValueField = figureField.min(0, "A card value cannot be negative.");

export const colourStepsField: z.ZodType<ColourStep[]> = z
  .array(z.object({ step: wholeField.min(0), value: cardValueField }))
  .max(MAX_CARD_STEPS, `A card has at most ${MAX_CARD_STEPS} steps.`)
  .transform((card) => card.sort((a, b) => a.step - b.step));

export const KIT_FIELDS = {
  id: idField,
  name: textField(80, "Enter a name."),
  parameter: z.enum(PARAMETERS),
  unit: z.enum(UNITS),
  countKind: z.enum(COUNT_KINDS),
  countLabel: textField(30, "Say what is counted, such as drops."),
  sampleVolumeMl: positiveField,
  factorPerStep: figureField,
  offset: figureField,
  minCount: figureField.min(0, "A count cannot be negative."),
  maxCount: figureField,
  stepIncrement: positiveField,
  nominalTests: wholeField.min(1, "Enter 1 or more."),
  colourSteps: orNull(colourStepsField),
  revision: wholeField.min(1),
  updatedAt: instantField,
};

export type Kit = z.output<z.ZodObject<typeof KIT_FIELDS>> & { isBuiltIn: boolean };

/** What a keeper says about a kit. */
export type KitDesign = Omit<Kit, "id" | "isBuiltIn" | "revision" | "updatedAt">;

export type KitProblem = { field: keyof KitDesign; message: string };

export function conversionProblem({ colourSteps, factorPerStep }: Conversion): KitProblem | null {
  if (!colourSteps) {
    const isZero = Math.abs(factorPerStep) < TOLERANCE;
    return isZero ? { field: "factorPerStep", message: "The factor cannot be 0." } : null;
  }
  if (colourSteps.length < 2) {
    return { field: "colourSteps", message: "A card needs at least two values." };
  }
  const repeats = (key: keyof ColourStep): boolean =>
    new Set(colourSteps.map((entry) => entry[key])).size < colourSteps.length;
  return repeats("step") || repeats("value")
    ? { field: "colourSteps", message: "Two steps of the card are the same." }
    : null;
}

function rangeProblem(kit: KitDesign): KitProblem | null {
  const lowest = nearestCount(kit, kit.minCount);
  if (kit.minCount > kit.maxCount || lowest < kit.minCount - TOLERANCE) {
    return { field: "maxCount", message: "No count fits between the lowest and the highest." };
  }
  if (kit.colourSteps) {
    return [0.5, 1].includes(kit.stepIncrement)
      ? null
      : { field: "stepIncrement", message: "A card is read in whole or half steps." };
  }
  for (const field of ["minCount", "maxCount"] as const) {
    const value = deriveValue(kit, kit[field]);
    if (value < 0) {
      const sum = `A count of ${formatFigure(kit[field])} would give ${formatFigure(value)} ${kit.unit}`;
      return { field, message: `${sum}, and a value cannot be negative.` };
    }
  }
  return null;
}

/** The first rule that a kit breaks. Forms, corrections and imports all ask this. */
export function kitProblem(kit: KitDesign): KitProblem | null {
  if (!unitsOf(kit.parameter).includes(kit.unit)) {
    return { field: "unit", message: `${kit.unit} is not a unit of ${kit.parameter}.` };
  }
  if ((kit.countKind === "colourStep") !== (kit.colourSteps !== null)) {
    return { field: "colourSteps", message: "A colour kit, and only a colour kit, has a card." };
  }
  return conversionProblem(kit) ?? rangeProblem(kit);
}

/** A check for a schema that gives a kit. */
export function checkKit(kit: KitDesign, context: z.RefinementCtx): void {
  const problem = kitProblem(kit);
  if (problem)
    context.addIssue({ code: "custom", path: [problem.field], message: problem.message });
}

/** Readings mean the same under both kits' counts and units. Locked once a kit has a bottle. */
export function sameMeasure(a: KitDesign, b: KitDesign): boolean {
  return a.parameter === b.parameter && a.unit === b.unit && a.countKind === b.countKind;
}

/** A name with a remark in brackets, cut to fit. */
export function nameWith(name: string, remark: string): string {
  const tail = ` (${remark})`;
  return [...name].slice(0, 80 - [...tail].length).join("") + tail;
}
