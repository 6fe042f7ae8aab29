import { BOTTLE_FIELDS, type Bottle, type BottleLabel, checkBottleDates } from "@/bottles/bottle";
import { today } from "@/measures/calendar";
import { typedDay, typedExpiry } from "@/measures/typedDates";
import { typedNumber } from "@/measures/typedNumbers";
import { z } from "zod";

export type TypedBottle = Record<keyof BottleLabel, string>;

/** An open date already stored stays valid, even if travel has put it in tomorrow. */
export function bottleDraftSchema(stored?: Bottle): z.ZodType<BottleLabel, TypedBottle> {
  return z
    .object({
      lot: BOTTLE_FIELDS.lot,
      openedOn: typedDay.refine(
        (day) => day <= today() || day === stored?.openedOn,
        "The open date cannot be in the future.",
      ),
      expiresOn: typedExpiry,
      testsEstimated: typedNumber.pipe(BOTTLE_FIELDS.testsEstimated),
    })
    .superRefine(checkBottleDates);
}
