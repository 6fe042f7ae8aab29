import type { Records } from "@/backup/format";
import { type Report, mapInChunks } from "@/backup/progress";
import { type Reagent, expiryTest } from "@/bottles/bottle";
import { withKits } from "@/bottles/bottleStore";
import { deriveValue } from "@/kits/conversion";
import { isoWithOffset } from "@/measures/calendar";
import { plainDigits } from "@/measures/numbers";
import type { Reading } from "@/readings/reading";
import { stillThere } from "@/storage/failures";
import { byId } from "@/storage/records";
import { unparse } from "papaparse";

const HEADER = "tank,parameter,takenAt,rawCount,factor,value,unit,kit,lot,expiresOn,expiredAtRead";

/** A spreadsheet would run text that starts like this as a formula. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** The keeper's text as a cell. Every other cell is a number, a date or a fixed word. */
function textCell(text: string): string {
  // Where the list separator is a semicolon or a tab, unquoted text could be split into a formula.
  return unparse([[FORMULA.test(text) ? `'${text}` : text]], { quotes: /[;\t]/.test(text) });
}

/** Makes the writer of the cells from `rawCount` to `expiredAtRead`. A bottle gives few distinct counts. */
function cellsFor({ bottle, kit }: Reagent): (reading: Reading) => string {
  const factor = kit.colourSteps ? "" : plainDigits(kit.factorPerStep);
  const label = [kit.unit, textCell(kit.name), textCell(bottle.lot), bottle.expiresOn].join();
  const isExpired = expiryTest(bottle);
  const byCount = new Map<number, string>();
  return (reading) => {
    const { rawCount } = reading;
    if (!byCount.has(rawCount)) {
      const value = plainDigits(deriveValue(kit, rawCount));
      byCount.set(rawCount, [plainDigits(rawCount), factor, value, label].join());
    }
    return `${byCount.get(rawCount)},${isExpired(reading)}`;
  };
}

export async function toCsv(
  { tanks, kitTypes, bottles, readings }: Records,
  report: Report,
): Promise<string> {
  const tankCells = new Map(tanks.map(({ id, name }) => [id, textCell(name)]));
  const writers = new Map(
    withKits(bottles, byId(kitTypes)).map((reagent) => [reagent.bottle.id, cellsFor(reagent)]),
  );
  const rowOf = (reading: Reading): string => {
    const rest = stillThere(writers.get(reading.bottleId), "bottle")(reading);
    return [tankCells.get(reading.tankId), reading.parameter, isoWithOffset(reading), rest].join();
  };
  const rows = await mapInChunks(readings, rowOf, (fraction) => report("Writing", fraction));
  return `\uFEFF${[HEADER, ...rows].join("\r\n")}\r\n`;
}
