import type { Conversion } from "@/kits/conversion";
import { TYPED_CONVERSION, type TypedConversion } from "@/kits/kitDraft";
import { z } from "zod";

export const conversionDraftSchema: z.ZodType<Conversion, TypedConversion> = z
  .object(TYPED_CONVERSION)
  .transform(({ card, ...linear }) => ({ ...linear, colourSteps: card }));
