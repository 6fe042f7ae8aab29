import { ALL_TIME, type Span } from "@/series/points";
import { startOfDay } from "date-fns/startOfDay";
import { sub } from "date-fns/sub";

export const RANGES = ["30d", "90d", "1y", "all"] as const;

export type Range = (typeof RANGES)[number];

export const RANGE_NAMES: Record<Range, string> = {
  "30d": "30 d",
  "90d": "90 d",
  "1y": "1 y",
  all: "All",
};

const LENGTHS = { "30d": { days: 30 }, "90d": { days: 90 }, "1y": { years: 1 } };

export function asRange(text: string | undefined): Range | undefined {
  return RANGES.find((range) => range === text);
}

export function spanOf(range: Range): Span {
  if (range === "all") return ALL_TIME;
  return { from: startOfDay(sub(Date.now(), LENGTHS[range])).getTime(), to: ALL_TIME.to };
}
