import { applyCorrection } from "@/corrections/applyCorrection";
import { latestShift } from "@/corrections/effects";
import { fitToStandard } from "@/corrections/standard";
import { deriveValue } from "@/kits/conversion";
import { momentAt } from "@/measures/calendar";
import { deleteReading, editReading, saveReading } from "@/readings/readingStore";
import { saveTank } from "@/tanks/tankStore";
import fc from "fast-check";
import sample from "../fixtures/two-tanks.json";
import { correct, propose } from "../support/correct";
import { emptyLog, importInto, recordsOf, sampleLog } from "../support/logs";
import { sqlite } from "../support/nativeSqlite";

afterEach(() => void (sqlite.beforeStatement = () => {}));

test("random histories agree with a naive model", async () => {
  const action = fc.record({
    kind: fc.constantFrom("log", "log", "log", "edit", "delete", "all", "one", "move", "restore"),
    pick: fc.nat(99),
    count: fc.integer({ min: 1, max: 30 }),
    factor: fc.constantFrom(0.25, 0.6, 0.75, 2),
  });
  const run = async (actions) => {
    const log = await emptyLog();
    const ids = ["a", "b", "c"];
    const bottles = ids.map((id) => ({ ...sample.bottles[7], id, kitTypeId: "api-kh" }));
    await importInto(log, { ...sample, bottles, readings: [] });
    const factors = { a: 1, b: 1, c: 1 };
    const model = new Map();
    let records = await recordsOf(log);
    const kitOf = (id) =>
      records.kitTypes.find((kit) => kit.id === records.bottles.find((b) => b.id === id).kitTypeId);

    for (const [at, { kind, pick, count, factor }] of actions.entries()) {
      const bottleId = ids[pick % 3];
      const kit = kitOf(bottleId);
      const readingId = [...model.keys()][pick % model.size];
      const entry = {
        tankId: "display",
        bottleId,
        rawCount: count,
        note: null,
        moment: momentAt(1e12 + at),
      };
      let proposal;
      if (kind === "log") {
        model.set((await saveReading(log, entry)).id, {
          bottleId,
          count,
          logged: factors[bottleId],
        });
      } else if (kind === "edit" && readingId) {
        const old = model.get(readingId);
        await editReading(log, readingId, { ...entry, bottleId: old.bottleId });
        old.count = count;
      } else if (kind === "delete" && readingId) {
        await deleteReading(log, readingId);
        model.delete(readingId);
      } else if (kind === "move") {
        proposal = await correct(log, kit.id, "sera-kh", [bottleId]);
        factors[bottleId] = 1;
      } else if (kind === "restore") {
        const there = await correct(log, kit.id, { factorPerStep: 9 });
        await correct(log, there.target.id, { factorPerStep: kit.factorPerStep });
      } else if (kind === "all" || kind === "one") {
        const reached = kind === "one" ? [bottleId] : ids.filter((id) => kitOf(id).id === kit.id);
        proposal = await correct(log, kit.id, { factorPerStep: factor }, reached);
        for (const id of reached) factors[id] = factor;
      }
      records = await recordsOf(log);
      expect(records.readings).toHaveLength(model.size);
      for (const reading of records.readings) {
        const naive = model.get(reading.id);
        const value = deriveValue(kitOf(reading.bottleId), reading.rawCount);
        expect(value).toBeCloseTo(naive.count * factors[naive.bottleId], 9);
        expect(reading.factorSnapshot).toBe(naive.logged);
      }
      for (const tank of proposal?.scope.tanks ?? []) {
        const { bottleId: id, rawCount } = tank.latest;
        expect(latestShift(proposal, tank, "dKH").after).toBe(deriveValue(kitOf(id), rawCount));
        const reached = records.readings.filter((r) =>
          proposal.scope.bottles.some((b) => b.id === r.bottleId),
        );
        expect(proposal.readingCount).toBe(reached.length);
      }
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(action, { minLength: 20, maxLength: 30 }), run), {
    numRuns: 25,
  });
});

test.each([
  ["a whole custom kit", "half-drop-kh", { factorPerStep: 0.6 }, "all"],
  ["a reference kit", "salifert-kh", { offset: 15.38 }, "all"],
  ["chosen bottles", "half-drop-kh", { factorPerStep: 0.6 }, ["half-drop-kh-1"]],
  ["a move", "half-drop-kh", "api-kh", ["half-drop-kh-1"]],
])("a failure at any statement of %s changes nothing", async (_name, kitId, change, bottles) => {
  const log = await sampleLog();
  const before = await recordsOf(log);
  const { proposal } = await propose(log, kitId, change, bottles);
  let failAt = 0;
  for (; ; failAt++) {
    let seen = 0;
    sqlite.beforeStatement = () => {
      if (seen++ === failAt) throw new Error("injected");
    };
    const outcome = await applyCorrection(log, proposal, null).catch((error) => error.message);
    sqlite.beforeStatement = () => {};
    if (outcome === "applied") break;
    expect(outcome).toBe("injected");
    expect(await recordsOf(log)).toEqual(before);
  }
  expect(failAt).toBeGreaterThan(3);
  expect((await recordsOf(log)).readings).toEqual(before.readings);
});

test("a stale preview is not applied", async () => {
  const log = await sampleLog();
  const { proposal } = await propose(log, "half-drop-kh", { factorPerStep: 0.6 });
  await saveTank(log, { name: "Nano", volumeL: null });
  expect(await applyCorrection(log, proposal, null)).toBe("stale");
  expect((await recordsOf(log)).corrections).toEqual([]);
});

test("a change that leaves a stored count without meaning is refused", async () => {
  const log = await sampleLog();
  const problem = async (...args: [any, any, any?]) => (await propose(log, ...args)).problem;
  expect(await problem("salifert-kh", "api-kh", ["salifert-kh-1"])).toMatch(
    /no meaning for API KH/,
  );
  expect(await problem("half-drop-kh", { offset: -100 })).toMatch(/negative/);
  const colourSteps = [0, 1].map((step) => ({ step, value: step }));
  expect(await problem("salifert-no3", { colourSteps })).toMatch(/cannot be removed/);
});

test("a standard proposes a scaled and a shifted conversion", () => {
  const { scaled, shifted } = fitToStandard(
    { factorPerStep: 0.5, offset: 0, colourSteps: null },
    7.5,
    14,
  );
  expect(scaled).toMatchObject({ factorPerStep: 0.535714, offset: 0 });
  expect(shifted).toMatchObject({ factorPerStep: 0.5, offset: 0.5 });
});
