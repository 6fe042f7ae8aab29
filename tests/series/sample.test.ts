import { expiryTest } from "@/bottles/bottle";
import { deriveValue } from "@/kits/conversion";
import { listKits } from "@/kits/kitStore";
import { CORE_PARAMETERS } from "@/measures/parameters";
import { kitOffset, pairingOf } from "@/series/kitOffset";
import { lotChangesOf, lotStep } from "@/series/lotSteps";
import { thin } from "@/series/plot";
import { linesOf, readSeries, reagentOf } from "@/series/series";
import fc from "fast-check";
import expected from "../fixtures/two-tanks.expected.json";
import { sampleLog } from "../support/logs";

let log;
beforeAll(async () => void (log = await sampleLog()));
const read = (key, span?) =>
  log.read(async (sql) => readSeries(sql, await listKits(sql), key, span));
const steps = (series) =>
  lotChangesOf(series, 3).map((change) => ({
    kitTypeId: change.kit.id,
    oldBottleId: change.before[0].bottleId,
    newBottleId: change.first.bottleId,
    at: new Date(change.first.takenAt).toISOString(),
    step: +lotStep(change, change.kit, change.kit.unit).toFixed(6),
    nOld: change.before.length,
    nNew: change.after.length,
  }));

test("the sample gives every expected value, lot step and kit offset", async () => {
  const found = { readings: [], lotSteps: [], kitOffsets: [] };
  for (const tankId of ["display", "frag"]) {
    for (const parameter of CORE_PARAMETERS) {
      const key = { tankId, parameter };
      const series = await read(key);
      for (const point of series.points) {
        const { kit, bottle } = reagentOf(series, point);
        const value = +deriveValue(kit, point.rawCount).toFixed(6);
        found.readings.push({ id: point.id, value, expiredAtRead: expiryTest(bottle)(point) });
      }
      found.lotSteps.push(...steps(series).map((step) => ({ ...key, ...step })));
      const [a, b] = linesOf(series);
      if (!b) continue;
      const pairing = pairingOf(a, b);
      const offset = +kitOffset(pairing, "dKH").toFixed(6);
      found.kitOffsets.push({
        ...key,
        kitA: a.kit.id,
        kitB: b.kit.id,
        pairs: pairing.pairs,
        offset,
      });
    }
  }
  for (const name of Object.keys(found)) {
    expect(found[name]).toHaveLength(expected[name].length);
    expect(found[name]).toEqual(expect.arrayContaining(expected[name]));
  }
});

test("a range has the lot steps of the whole series", async () => {
  const key = { tankId: "display", parameter: "alkalinity" };
  const whole = steps(await read(key));
  const start = fc.integer({ min: 0, max: 250 }).map((day) => Date.UTC(2026, 4, 1 + day));
  await fc.assert(
    fc.asyncProperty(start, async (from) => {
      const ranged = steps(await read(key, { from, to: 8e15 }));
      expect(ranged).toEqual(whole.filter(({ at }) => Date.parse(at) >= from));
    }),
  );
});

test("thinning never hides a spike", () => {
  fc.assert(
    fc.property(fc.nat(3649), fc.constantFrom(0, 99), (spike, height) => {
      const points: any = Array.from({ length: 3650 }, (_, at) => ({
        takenAt: at * 864e5,
        rawCount: at === spike ? height : 15 + (at % 3),
      }));
      expect(thin(points, 100, (count) => count).includes(points[spike])).toBe(true);
    }),
  );
});
