import { z } from "zod";

/** NUL and half a surrogate pair do not survive a trip through SQLite. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const EARLIEST = Date.UTC(1900, 0, 1);
const LATEST = Date.UTC(3000, 0, 1);
const NOT_A_DATE = "This is not a possible date.";

function isPossible(instant: number): boolean {
  return instant >= EARLIEST && instant < LATEST;
}

function storable(text: z.ZodString, max: number): z.ZodString {
  return text
    .refine((value) => value.length <= max || [...value].length <= max, {
      error: `Use ${max} characters or fewer.`,
    })
    .refine((value) => !UNSTORABLE.test(value), "This holds a character that cannot be stored.");
}

export const idField = storable(z.string().min(1, "An id cannot be empty."), 200);

export function textField(max: number, whenEmpty: string): z.ZodString {
  return storable(z.string().trim().min(1, whenEmpty), max);
}

/** Free text, where none is null. */
export function remarkField(max: number): z.ZodType<string | null, string> {
  return storable(z.string().trim(), max).transform((text) => text || null);
}

/** Bounded, so that no product of two overflows. */
export const figureField = z
  .number()
  .min(-1e6, "This number is too far below zero.")
  .max(1e6, "This number is too large.");

export const positiveField = figureField.min(1e-6, "Enter a number above 0.");

export const wholeField = z.int("Enter a whole number.").max(1e9, "This number is too large.");

export const dayField = z.iso
  .date("This is not a possible date in the form 2027-03-31.")
  .refine((day) => isPossible(Date.parse(day)), NOT_A_DATE);

/** ISO 8601 in a file, milliseconds in the app. */
export const instantField = z.iso
  .datetime({
    offset: true,
    error: "This is not a possible date and time in the form 2027-03-31T18:05:00Z.",
  })
  .transform((text) => Date.parse(text))
  .refine(isPossible, NOT_A_DATE);

/** A field that a file may leave out or set to null. */
export function orNull<Out, In>(
  field: z.ZodType<Out, In>,
): z.ZodType<Out | null, In | null | undefined> {
  return field.nullable().default(null);
}
