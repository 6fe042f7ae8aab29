import { plainDigits } from "@/measures/numbers";
import { getLocales } from "expo-localization";
import { z } from "zod";

const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^([+-]?[1-9]\d{0,2})(\D)(\d{3})$/;

function localeMarks(): { decimal: string; grouping: string } {
  const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  return { decimal: decimalSeparator === "," ? "," : ".", grouping: digitGroupingSeparator ?? "," };
}

/** A number as a keeper types it: with either decimal mark, and spaces around it. */
export const typedNumber = z.string().transform((typed, context) => {
  const refuse = (message: string): never => {
    context.addIssue(message);
    return z.NEVER;
  };
  const text = typed.trim().replace("−", "-");
  if (text === "") return refuse("Enter a number.");

  const [, whole, mark, rest] = GROUPED.exec(text) ?? [];
  if (mark !== undefined && mark === localeMarks().grouping) {
    const asDecimal = `${whole}${mark === "," ? "." : ","}${rest}`;
    return refuse(`“${text}” could mean two things. Type ${whole}${rest} or ${asDecimal}.`);
  }
  const dotted = text.replace(",", ".");
  return NUMBER.test(dotted) ? Number(dotted) + 0 : refuse(`“${text}” is not a number.`);
});

/** Like `typedNumber`, where an empty field means none. */
export const typedOptionalNumber = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(typedNumber.nullable());

/** The text to put in a field, which `typedNumber` reads back in this locale. */
export function asTyped(value: number): string {
  return plainDigits(value).replace(".", localeMarks().decimal);
}
