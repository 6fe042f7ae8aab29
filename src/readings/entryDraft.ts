import { countProblem, nearestCount } from "@/kits/conversion";
import type { Kit } from "@/kits/kit";
import { type Moment, clockOf, dayOf } from "@/measures/calendar";
import { tidy } from "@/measures/numbers";
import { momentOnWall, typedClock, typedDay } from "@/measures/typedDates";
import { typedNumber } from "@/measures/typedNumbers";
import { type Reading, noteField } from "@/readings/reading";
import { type Entry, FUTURE_TIME } from "@/readings/readingStore";
import { z } from "zod";

/** With no `when`, the reading is taken at the moment it is saved. */
export type TypedEntry = { count: string; when: TypedMoment | null; note: string };
export type TypedMoment = { day: string; clock: string };
export type CheckedEntry = Pick<Entry, "rawCount" | "moment" | "note">;

export function typeMoment(moment: Moment): TypedMoment {
  return { day: dayOf(moment), clock: clockOf(moment) };
}

type EntryRules = {
  count: z.ZodType<number, string>;
  when: z.ZodType<Moment | null, TypedMoment | null>;
  entry: z.ZodType<CheckedEntry, TypedEntry>;
};

/** The rules for a new reading of this kit, or for an edit of `before`. */
export function entryRules(kit: Kit, before?: Reading): EntryRules {
  const count = z
    .string()
    .refine((text) => text.trim() !== "", kit.colourSteps ? "Pick a colour." : "Enter a count.")
    .pipe(typedNumber)
    .transform((typed, context) => {
      if (before && tidy(before.rawCount) === typed) return before.rawCount;
      const problem = countProblem(kit, typed);
      if (problem) context.addIssue(problem);
      return tidy(typed);
    });

  const stored = before && { takenAt: before.takenAt, utcOffsetMinutes: before.utcOffsetMinutes };
  const when = z
    .object({ day: typedDay, clock: typedClock })
    .transform(({ day, clock }, context) => {
      const moment = momentOnWall(day, clock, stored);
      if (!moment || (moment !== stored && moment.takenAt > Date.now())) {
        const message = moment ? FUTURE_TIME : "The clocks went forward past this time.";
        context.addIssue({ code: "custom", path: ["clock"], message });
      }
      return moment;
    })
    .nullable();

  const entry = z.object({ count, when, note: noteField }).transform((checked) => ({
    rawCount: checked.count,
    moment: checked.when,
    note: checked.note,
  }));
  return { count, when, entry };
}

/** The last count and two increments either side, slid inward at the ends of the kit's range. */
export function quickCounts(kit: Kit, last: number): number[] {
  const reach = 2 * kit.stepIncrement;
  const lowest = nearestCount(kit, Math.min(last - reach, nearestCount(kit, Infinity) - 2 * reach));
  return [0, 1, 2, 3, 4]
    .map((steps) => tidy(lowest + steps * kit.stepIncrement))
    .filter((count) => countProblem(kit, count) === null);
}
