import { type Moment, DAY_MS, clockOf, dayOf, formatDay } from "@/measures/calendar";
import { decimalsOf, formatFigure } from "@/measures/numbers";
import type { Point } from "@/series/points";
import { extent, nice, ticks } from "d3-array";

export type Size = { width: number; height: number };

/** Maps times and values onto a drawing area. */
export type Frame = Size & {
  left: number;
  right: number;
  top: number;
  bottom: number;
  x(takenAt: number): number;
  y(value: number): number;
  levels: { y: number; text: string }[];
  /** The labels of the two ends of the time axis. */
  ends: [string, string];
};

export const LABEL_SIZE = 12;
/** A generous width for one character of a label. */
export const LABEL_CHARACTER = 6.6;
const INSET = 12;

/**
 * Keeps the ends, and the lowest and highest reading of each column, so no spike is lost. A line of
 * these draws as the whole would.
 */
export function thin(
  points: readonly Point[],
  columns: number,
  valueOf: (count: number) => number,
): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= 2 * columns) return [...points];

  const columnMs = (last.takenAt - first.takenAt) / columns || 1;
  const kept = new Set([first]);
  let low = { point: first, value: Infinity };
  let high = { point: first, value: -Infinity };
  let columnEnd = first.takenAt + columnMs;
  const keepColumn = (): void => {
    const lowFirst = low.point.takenAt <= high.point.takenAt;
    kept.add((lowFirst ? low : high).point).add((lowFirst ? high : low).point);
  };
  for (const point of points) {
    const value = valueOf(point.rawCount);
    if (point.takenAt >= columnEnd) {
      keepColumn();
      columnEnd += columnMs * (1 + Math.floor((point.takenAt - columnEnd) / columnMs));
      low = high = { point, value };
    } else {
      if (value < low.value) low = { point, value };
      if (value > high.value) high = { point, value };
    }
  }
  keepColumn();
  return [...kept.add(last)];
}

export function frameFor(
  size: Size,
  first: Moment,
  last: Moment,
  values: number[],
  top: number,
): Frame {
  const [lowest = 0, highest = 1] = extent(values);
  // A steady tank must not look wild: the axis spans at least a tenth of the level.
  const margin = Math.max((highest * 0.1 - (highest - lowest)) / 2, 0);
  const [floor, ceiling] = nice(Math.max(lowest - margin, 0), highest + margin || 1, 4);
  const marks = ticks(floor, ceiling, 4);
  const decimals = Math.max(...marks.map(decimalsOf));
  const texts = marks.map((mark) => formatFigure(mark, decimals));

  const left = Math.max(...texts.map((text) => text.length)) * LABEL_CHARACTER + 16;
  const right = size.width - 8;
  const bottom = size.height - 28;
  const duration = last.takenAt - first.takenAt;
  const y = (value: number): number =>
    bottom - ((value - floor) / (ceiling - floor)) * (bottom - top);
  const label = (moment: Moment): string =>
    duration < 2 * DAY_MS
      ? `${formatDay(dayOf(moment), "d MMM")}, ${clockOf(moment)}`
      : formatDay(dayOf(moment));

  return {
    ...size,
    left,
    right,
    top,
    bottom,
    x: (takenAt) =>
      left +
      INSET +
      (duration ? (takenAt - first.takenAt) / duration : 0.5) * (right - left - 2 * INSET),
    y,
    levels: marks.map((mark, at) => ({ y: y(mark), text: texts[at] ?? "" })),
    ends: [label(first), label(last)],
  };
}

export type Spot = { x: number; y: number };

function at({ x, y }: Spot): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function linePath(spots: readonly Spot[]): string {
  return `M${spots.map(at).join("L")}`;
}

/** Stroked with round caps, this is a dot at each spot: one path, where circles would be hundreds. */
export function dotsPath(spots: readonly Spot[]): string {
  return spots.map((spot) => `M${at(spot)}h0.01`).join("");
}
