import { formatValue } from "@/kits/wording";
import { findReadingInFull } from "@/readings/readingStore";
import { rederivationOf } from "@/readings/rederived";
import { Refusal } from "@/storage/failures";
import fc from "fast-check";
import JSZip from "jszip";
import { readFileSync } from "node:fs";
import { emptyLog, exportsOf, importInto, recordsOf } from "../support/logs";

const zip = readFileSync("tests/fixtures/version-1/backup.zip");
let json;
beforeAll(async () => {
  json = await (await JSZip.loadAsync(zip)).file("reef-log.json").async("string");
});

/** Imports into an empty log, or into one that holds an older copy of each record. */
async function refusesOrImportsWhole(file, merging) {
  const log = await emptyLog();
  if (merging) await importInto(log, json.replace(/"updatedAt":"202/g, '"updatedAt":"201'));
  const before = await recordsOf(log);
  const outcome = await importInto(log, file).catch((error) => error);
  const after = await recordsOf(log);
  if (outcome instanceof Refusal) return expect(after).toEqual(before);
  if (!outcome.backup) throw outcome;

  for (const { id } of outcome.backup.readings) {
    const { kit, reading } = await log.read((sql) => findReadingInFull(sql, id));
    const shown = [formatValue(kit, reading.rawCount), rederivationOf(reading, kit, kit.unit)];
    expect(JSON.stringify(shown)).not.toMatch(/NaN|Infinity/);
  }
  const restored = await emptyLog();
  await importInto(restored, (await exportsOf(log, "json"))[0]);
  expect(JSON.stringify(await recordsOf(restored))).toBe(JSON.stringify(after));
}

/** Every place in a JSON value, as its holder and key. */
const placesOf = (holder) =>
  Object.keys(holder).flatMap((key) => [
    [holder, key],
    ...(holder[key] && typeof holder[key] === "object" ? placesOf(holder[key]) : []),
  ]);

const RUNS = { numRuns: Number(process.env.FUZZ_RUNS ?? 150) };
const anywhere = fc.noBias(fc.nat());

test("a backup with values changed, removed or swapped is refused untouched or imported whole", async () => {
  const value = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, null, "", 0, -1, 0.25, 1e-7, 1e6, 1e21),
  );
  const mutation = fc.record({ at: anywhere, from: fc.option(anywhere, { freq: 2 }), value });
  const run = (mutations, merging) => {
    const file = JSON.parse(json);
    const places = placesOf(file);
    for (const { at, from, value } of mutations) {
      const [holder, key] = places[at % places.length];
      // Another record's value for the same field is likelier to pass the first checks.
      const alike = places.filter((place) => place[1] === key).map(([other]) => other[key]);
      const next = from === null ? value : alike[from % alike.length];
      holder[key] = next && JSON.parse(JSON.stringify(next));
    }
    return refusesOrImportsWhole(file, merging);
  };
  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), fc.boolean(), run),
    RUNS,
  );
});

test("so is a JSON or zip file with bytes changed, dropped or added", async () => {
  const mutation = fc.record({
    at: anywhere,
    drop: fc.constantFrom(0, 1, 1, 4, 1e9),
    add: fc.uint8Array({ maxLength: 1 }),
  });
  const run = ({ at, drop, add }, zipped, merging) => {
    const bytes = [...(zipped ? zip : Buffer.from(json))];
    bytes.splice(at % bytes.length, drop, ...add);
    return refusesOrImportsWhole(new Uint8Array(bytes), merging);
  };
  await fc.assert(fc.asyncProperty(mutation, fc.boolean(), fc.boolean(), run), RUNS);
});
