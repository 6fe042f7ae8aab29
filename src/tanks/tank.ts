import { idField, instantField, orNull, positiveField, textField } from "@/measures/fields";
import { typedOptionalNumber } from "@/measures/typedNumbers";
import { z } from "zod";

export const tankSchema = z.object({
  id: idField,
  name: textField(40, "Enter a name."),
  volumeL: orNull(positiveField),
  createdAt: instantField,
  updatedAt: instantField,
});

export type Tank = z.output<typeof tankSchema>;

export const tankDraftSchema = z.object({
  name: tankSchema.shape.name,
  volumeL: typedOptionalNumber.pipe(positiveField.nullable()),
});

export type TankDetails = z.output<typeof tankDraftSchema>;
