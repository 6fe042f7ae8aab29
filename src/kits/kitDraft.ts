import type { Conversion } from "@/kits/conversion";
import { KIT_FIELDS, type KitDesign, cardValueField, checkKit } from "@/kits/kit";
import { asTyped, typedNumber } from "@/measures/typedNumbers";
import { z } from "zod";

/** A conversion as it stands in a form. `card` is null for a linear kit. */
export type TypedConversion = {
  factorPerStep: string;
  offset: string;
  card: { step: number; text: string }[] | null;
};

export function typeConversion({
  factorPerStep,
  offset,
  colourSteps,
}: Conversion): TypedConversion {
  return {
    factorPerStep: asTyped(factorPerStep),
    offset: asTyped(offset),
    card: colourSteps?.map(({ step, value }) => ({ step, text: asTyped(value) })) ?? null,
  };
}

export const TYPED_CONVERSION = {
  factorPerStep: typedNumber.pipe(KIT_FIELDS.factorPerStep),
  offset: typedNumber.pipe(KIT_FIELDS.offset),
  card: z
    .array(
      z
        .object({ step: z.number(), text: typedNumber.pipe(cardValueField) })
        .transform(({ step, text }) => ({ step, value: text })),
    )
    .nullable(),
};

const typedKit = z.object({
  ...TYPED_CONVERSION,
  name: KIT_FIELDS.name,
  parameter: KIT_FIELDS.parameter,
  unit: KIT_FIELDS.unit,
  countLabel: KIT_FIELDS.countLabel,
  sampleVolumeMl: typedNumber.pipe(KIT_FIELDS.sampleVolumeMl),
  minCount: typedNumber.pipe(KIT_FIELDS.minCount),
  maxCount: typedNumber.pipe(KIT_FIELDS.maxCount),
  stepIncrement: typedNumber.pipe(KIT_FIELDS.stepIncrement),
  nominalTests: typedNumber.pipe(KIT_FIELDS.nominalTests),
});

export type TypedKit = z.input<typeof typedKit>;

export const kitDraftSchema: z.ZodType<KitDesign, TypedKit> = typedKit
  .transform(({ card, ...rest }): KitDesign => ({
    ...rest,
    countKind: card ? "colourStep" : "drops",
    colourSteps: card,
    // A colour kit reads its whole card.
    minCount: card?.[0]?.step ?? rest.minCount,
    maxCount: card?.at(-1)?.step ?? rest.maxCount,
  }))
  .superRefine(checkKit);

/** The fields that start afresh when the count kind changes. */
export function blankCounting(
  kind: KitDesign["countKind"],
): Omit<TypedKit, "name" | "parameter" | "unit" | "sampleVolumeMl" | "nominalTests"> {
  const shared = { offset: "0", minCount: "1", maxCount: "40" };
  if (kind === "drops") {
    return { ...shared, countLabel: "drops", factorPerStep: "", stepIncrement: "1", card: null };
  }
  const card = [0, 1, 2].map((step) => ({ step, text: "" }));
  return {
    ...shared,
    countLabel: "colour step",
    factorPerStep: "1",
    stepIncrement: asTyped(0.5),
    card,
  };
}

export function typeKit(kit?: KitDesign): TypedKit {
  if (!kit) {
    const rest = { name: "", sampleVolumeMl: "5", nominalTests: "50" };
    return { ...blankCounting("drops"), ...rest, parameter: "alkalinity", unit: "dKH" };
  }
  return {
    ...typeConversion(kit),
    name: kit.name,
    parameter: kit.parameter,
    unit: kit.unit,
    countLabel: kit.countLabel,
    sampleVolumeMl: asTyped(kit.sampleVolumeMl),
    minCount: asTyped(kit.minCount),
    maxCount: asTyped(kit.maxCount),
    stepIncrement: asTyped(kit.stepIncrement),
    nominalTests: asTyped(kit.nominalTests),
  };
}
