import type { Records } from "@/backup/format";
import { type Report, mapInChunks } from "@/backup/progress";
import { expiryTest } from "@/bottles/bottle";
import { withKits } from "@/bottles/bottleStore";
import { deriveValue } from "@/kits/conversion";
import { isoWithOffset } from "@/measures/calendar";
import { plainDigits } from "@/measures/numbers";
import type { Reading } from "@/readings/reading";
import { stillThere } from "@/storage/failures";
import { byId } from "@/storage/records";
import { unparse } from "papaparse";

const COLUMNS =
  "tank parameter takenAt rawCount factor value unit kit lot expiresOn expiredAtRead".split(" ");

/** A spreadsheet would run text that starts like this as a formula. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

function asText(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export async function toCsv(
  { tanks, kitTypes, bottles, readings }: Records,
  report: Report,
): Promise<string> {
  const tankNames = new Map(tanks.map(({ id, name }) => [id, asText(name)]));
  const reagents = new Map(
    withKits(bottles, byId(kitTypes)).map((reagent) => [
      reagent.bottle.id,
      { ...reagent, isExpired: expiryTest(reagent.bottle) },
    ]),
  );
  const written = new Map<number, string>();
  const digits = (figure: number): string => {
    if (!written.has(figure)) written.set(figure, plainDigits(figure));
    return written.get(figure) ?? "";
  };

  const rowOf = (reading: Reading): unknown[] => {
    const { bottle, kit, isExpired } = stillThere(reagents.get(reading.bottleId), "bottle");
    return [
      tankNames.get(reading.tankId),
      reading.parameter,
      isoWithOffset(reading),
      digits(reading.rawCount),
      kit.colourSteps ? "" : digits(kit.factorPerStep),
      digits(deriveValue(kit, reading.rawCount)),
      kit.unit,
      asText(kit.name),
      asText(bottle.lot),
      bottle.expiresOn,
      isExpired(reading),
    ];
  };
  const rows = await mapInChunks(readings, rowOf, (fraction) => report("Writing", fraction));
  // Where the list separator is a semicolon or a tab, unquoted text could be split into a formula.
  const quotes = (cell: unknown): boolean => typeof cell === "string" && /[;\t]/.test(cell);
  return `\uFEFF${unparse([COLUMNS, ...rows], { newline: "\r\n", quotes })}\r\n`;
}
