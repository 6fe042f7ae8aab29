import { type Day, MINUTE_MS, type Moment, clockOf, dayOf, momentAt } from "@/measures/calendar";
import { dayField } from "@/measures/fields";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { z } from "zod";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

type Parts = { year?: string; month?: string | number; day?: string };

function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

/** Finds year, month and day in the forms that labels and people use. A string is the complaint. */
function splitDay(text: string): Parts | string {
  const words = text
    .toLowerCase()
    .split(/[\s,./-]+/)
    .filter(Boolean);
  const yearAt = words.findIndex((word) => /^\d{4}$/.test(word));
  if (yearAt < 0) return "Write the date with the year in full, as in 2027-03-31.";

  const [year] = words.splice(yearAt, 1);
  const [first, second] = words;
  if (first === undefined || words.length > 2) return "Write the date as in 2027-03-31.";
  if (monthNamed(first)) return { year, month: monthNamed(first), day: second };
  if (second === undefined) return { year, month: first };
  if (monthNamed(second)) return { year, month: monthNamed(second), day: first };
  if (yearAt === 0 || Number(second) > 12) return { year, month: first, day: second };
  if (text.includes(".") || Number(first) > 12 || Number(first) === Number(second)) {
    return { year, month: second, day: first };
  }
  return `“${text}” could be day first or month first. Put the year first, as in ${year}-03-31.`;
}

function typedDayOr(monthEnd: boolean): z.ZodType<Day, string> {
  return z.string().transform((typed, context) => {
    const text = typed.trim();
    const parts = text === "" ? "Enter a date." : splitDay(text);
    if (typeof parts === "string") {
      context.addIssue(parts);
    } else if (parts.day === undefined && !monthEnd) {
      context.addIssue("Include the day, as in 2027-03-31.");
    } else {
      const { year, month } = parts;
      const day = parts.day ?? getDaysInMonth(new Date(Number(year), Number(month) - 1));
      const written = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
      if (dayField.safeParse(written).success) return written;
      context.addIssue(`“${text}” is not a date.`);
    }
    return z.NEVER;
  });
}

export const typedDay = typedDayOr(false);

/** A day, or a month and year, which means that month's last day. */
export const typedExpiry = typedDayOr(true);

/** "18:05", "18.05" or "6:05 pm", as "18:05". */
export const typedClock = z.string().transform((typed, context) => {
  const [, hour, minute, half] = /^(\d{1,2})[:.]?([0-5]\d)\s*([ap]m)?$/i.exec(typed.trim()) ?? [];
  if (hour === undefined || Number(hour) > (half ? 12 : 23)) {
    context.addIssue("Write the time as in 18:05.");
    return z.NEVER;
  }
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, "0")}:${minute}`;
});

/**
 * The moment that a wall-clock time names, or null where the clocks skipped it. A moment from another
 * zone (`before`) is edited in that zone, so travel does not move it. In an hour that the clocks
 * repeat, it stays on its own side of the change.
 */
export function momentOnWall(day: Day, clock: string, before?: Moment): Moment | null {
  if (before && dayOf(before) === day && clockOf(before) === clock) return before;
  if (before) {
    const { utcOffsetMinutes } = before;
    const takenAt = Date.parse(`${day}T${clock}:00Z`) - utcOffsetMinutes * MINUTE_MS;
    const isLocal = (instant: number): boolean =>
      momentAt(instant).utcOffsetMinutes === utcOffsetMinutes;
    if (!isLocal(before.takenAt) || isLocal(takenAt)) return { takenAt, utcOffsetMinutes };
  }
  const moment = momentAt(new Date(`${day}T${clock}:00`).getTime());
  return clockOf(moment) === clock ? moment : null;
}
