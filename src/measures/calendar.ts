import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { counted } from "@/measures/numbers";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** A calendar day in no zone: "2027-01-06". */
export type Day = string;

/** An instant, and the offset of the clock on the wall where it happened. */
export type Moment = { takenAt: number; utcOffsetMinutes: number };

export function momentAt(takenAt: number): Moment {
  return { takenAt, utcOffsetMinutes: 0 - Math.round(new Date(takenAt).getTimezoneOffset()) };
}

export function momentNow(): Moment {
  return momentAt(Date.now());
}

/** The wall clock of a moment, counted as if it were UTC. */
export function wallMs({ takenAt, utcOffsetMinutes }: Moment): number {
  return takenAt + utcOffsetMinutes * MINUTE_MS;
}

export function dayOf(moment: Moment): Day {
  return new Date(wallMs(moment)).toISOString().slice(0, 10);
}

export function clockOf(moment: Moment): string {
  return new Date(wallMs(moment)).toISOString().slice(11, 16);
}

export function today(): Day {
  return dayOf(momentNow());
}

export function daysFrom(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** "2027-01-06T18:05:00+01:00" */
export function isoWithOffset(moment: Moment): string {
  const minutes = Math.abs(moment.utcOffsetMinutes);
  const pad = (part: number): string => String(part).padStart(2, "0");
  const sign = moment.utcOffsetMinutes < 0 ? "-" : "+";
  const wall = new Date(wallMs(moment)).toISOString().replace(/(\.000)?Z$/, "");
  return `${wall}${sign}${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

export function formatDay(day: Day, pattern: string = "d MMM yyyy"): string {
  return format(parseISO(day), pattern);
}

export function formatMoment(moment: Moment): string {
  return `${formatDay(dayOf(moment))}, ${clockOf(moment)}`;
}

export function formatAge(moment: Moment): string {
  const days = daysFrom(dayOf(moment), today());
  if (days <= 1) return days === 1 ? "Yesterday" : "Today";
  if (days < 60) return `${days} days ago`;
  if (days < 730) return `${Math.floor(days / 30)} months ago`;
  return `${counted(Math.floor(days / 365), "year")} ago`;
}
