import type { Kit } from "@/kits/kit";
import { DAY_MS, type Day, type Moment, daysFrom, today, wallMs } from "@/measures/calendar";
import { dayField, idField, instantField, orNull, textField, wholeField } from "@/measures/fields";
import { counted } from "@/measures/numbers";
import { z } from "zod";

const SOON_DAYS = 30;
const FEWEST_TESTS_TO_CARRY = 5;

export const BOTTLE_FIELDS = {
  id: idField,
  kitTypeId: idField,
  lot: textField(30, "Enter the lot printed on the bottle."),
  openedOn: dayField,
  expiresOn: dayField,
  testsEstimated: wholeField.min(1, "Enter 1 or more."),
  testsUsed: wholeField.min(0),
  carriedFromBottleId: orNull(idField),
  retiredAt: orNull(instantField),
  updatedAt: instantField,
};

export type Bottle = z.output<z.ZodObject<typeof BOTTLE_FIELDS>>;

/** What a keeper can say, and later mend, about a bottle. */
export type BottleLabel = Pick<Bottle, "lot" | "openedOn" | "expiresOn" | "testsEstimated">;

/** A bottle with the kit that it belongs to. */
export type Reagent = { bottle: Bottle; kit: Kit };

/** A check for a schema that gives a bottle. */
export function checkBottleDates(
  { openedOn, expiresOn }: BottleLabel,
  context: z.RefinementCtx,
): void {
  if (expiresOn < openedOn) {
    const message = "The expiry cannot be before the open date.";
    context.addIssue({ code: "custom", path: ["expiresOn"], message });
  }
}

/** Makes the test for "read with this bottle after its expiry day", by the reading's own clock. */
export function expiryTest({ expiresOn }: Bottle): (moment: Moment) => boolean {
  const firstExpiredMs = Date.parse(expiresOn) + DAY_MS;
  return (moment) => wallMs(moment) >= firstExpiredMs;
}

export function expiryStatus(
  { expiresOn }: Bottle,
  on: Day = today(),
): { ok: boolean; text: string } {
  const daysLeft = daysFrom(on, expiresOn);
  if (daysLeft >= SOON_DAYS) return { ok: true, text: "OK" };
  if (daysLeft < 0) return { ok: false, text: "Expired" };
  return { ok: false, text: daysLeft ? `Expires in ${counted(daysLeft, "day")}` : "Expires today" };
}

/** "12/50 used, 38 left" */
export function formatUsage({ testsUsed, testsEstimated }: Bottle): string {
  const left = testsEstimated - testsUsed;
  const over = left < 0 ? `, over estimate by ${-left}` : "";
  return `${testsUsed}/${testsEstimated} used, ${Math.max(left, 0)} left${over}`;
}

export function carriesEstimate(retired: Bottle | undefined): retired is Bottle {
  return retired !== undefined && retired.testsUsed >= FEWEST_TESTS_TO_CARRY;
}

export function startingEstimate(kit: Kit, retired: Bottle | undefined): number {
  return carriesEstimate(retired) ? retired.testsUsed : kit.nominalTests;
}
