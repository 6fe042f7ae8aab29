import { colourStepsField } from "@/kits/kit";
import {
  figureField,
  idField,
  instantField,
  orNull,
  remarkField,
  wholeField,
} from "@/measures/fields";
import { PARAMETERS } from "@/measures/parameters";
import { UNITS } from "@/measures/units";
import { z } from "zod";

/** No separator, nothing that an address would decode into one, and not "." or "..". */
const BARE_FILE_NAME = /^(?!\.+$)[^/\\:%?#\0-\x1f\uD800-\uDFFF]{1,100}$/u;

export const noteField = remarkField(500);

export const READING_FIELDS = {
  id: idField,
  tankId: idField,
  bottleId: idField,
  parameter: z.enum(PARAMETERS),
  rawCount: figureField.min(0, "A count cannot be negative."),
  factorSnapshot: figureField,
  offsetSnapshot: figureField,
  colourStepsSnapshot: orNull(colourStepsField),
  unitSnapshot: z.enum(UNITS),
  kitRevision: wholeField.min(1),
  takenAt: instantField,
  utcOffsetMinutes: z.int().min(-1080).max(1080),
  note: orNull(noteField),
  photoPath: orNull(
    z.string().regex(BARE_FILE_NAME, "A photo must be a bare file name, with no path."),
  ),
  updatedAt: instantField,
};

/** Its kit is its bottle's, and its value is its count through that kit's present conversion. */
export type Reading = z.output<z.ZodObject<typeof READING_FIELDS>>;
