/** Two figures closer than this are the same figure. */
export const TOLERANCE = 1e-9;

/** Drops a floating-point tail, and the sign of zero. */
export function tidy(value: number): number {
  return Math.round(value * 1e9) / 1e9 + 0;
}

/** Rounds halves away from zero, as on paper. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(tidy(Math.abs(value) * scale))) / scale + 0;
}

export function isMultiple(value: number, increment: number): boolean {
  return Math.abs(value - Math.round(value / increment) * increment) < TOLERANCE;
}

/** The fewest decimals that write the value in full. */
export function decimalsOf(value: number): number {
  let decimals = 0;
  while (decimals < 9 && Math.abs(roundTo(value, decimals) - value) >= TOLERANCE / 2) decimals++;
  return decimals;
}

/** With an ASCII minus and no exponent, for files and text fields. */
export function plainDigits(value: number, decimals: number = decimalsOf(value)): string {
  return roundTo(value, decimals).toFixed(decimals);
}

export function formatFigure(value: number, decimals?: number): string {
  return plainDigits(value, decimals).replace("-", "−");
}

export function formatSigned(value: number, decimals: number = decimalsOf(value)): string {
  return (roundTo(value, decimals) > 0 ? "+" : "") + formatFigure(value, decimals);
}

/** "1 reading", "5 readings" */
export function counted(count: number, noun: string): string {
  return `${formatFigure(count)} ${noun}${count === 1 ? "" : "s"}`;
}
