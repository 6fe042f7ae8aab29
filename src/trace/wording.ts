import type { Bottle } from "@/bottles/bottle";
import type { Kit } from "@/kits/kit";
import { formatCount, formatLevel } from "@/kits/wording";
import { type Moment, dayOf, daysFrom } from "@/measures/calendar";
import { counted, formatSigned } from "@/measures/numbers";
import { type Unit, inUnit } from "@/measures/units";
import type { Evidence } from "@/trace/evidence";
import type { Finding, Usual } from "@/trace/judge";

export const HEADINGS: Record<Finding, string> = {
  tooFew: "Too few earlier readings to compare",
  inLine: "In line with recent readings",
  tank: "Points to the tank",
  reagent: "Points to the reagent or the test",
  cannotTell: "Can't tell yet",
};

const REASONS: Record<Finding, string> = {
  tooFew:
    "A usual level needs three readings of this kit in this tank from more than two hours earlier.",
  inLine: "The count is within one increment of the usual count.",
  tank: "Another bottle tested the same water and moved the same way.",
  reagent: "Another bottle tested the same water and did not move with it.",
  cannotTell: "No other bottle tested this water within two hours.",
};

export function reasonFor({ finding, nearest }: Evidence): string {
  return finding === "cannotTell" && nearest
    ? "Another kit tested this water, but it is too coarse for this change or has under three other pairs with this kit."
    : REASONS[finding];
}

/** "+1.0 dKH, 2 drops" */
export function formatChange({ change, countChange }: Usual, kit: Kit, unit: Unit): string {
  const size = Math.abs(countChange);
  // A difference in "ml left" is plain ml.
  const counts = kit.colourSteps
    ? counted(size, "colour step")
    : formatCount(kit, size).replace(/ (left|used)$/, "");
  return `${formatLevel(inUnit(change, kit.unit, unit), kit, unit, formatSigned)}, ${counts}`;
}

/** "Open 12 days · 3 days past expiry · test 14 of this bottle" */
export function formatBottleThen(
  { openedOn, expiresOn }: Bottle,
  moment: Moment,
  testNumber: number,
): string {
  const open = daysFrom(openedOn, dayOf(moment));
  const past = daysFrom(expiresOn, dayOf(moment));
  return [
    open < 0 ? `${counted(-open, "day")} before its open date` : `Open ${counted(open, "day")}`,
    past > 0 ? `${counted(past, "day")} past expiry` : "not expired",
    `test ${testNumber} of this bottle`,
  ].join(" · ");
}
