import { findReadingInFull } from "@/readings/readingStore";
import { gatherEvidence } from "@/trace/evidence";
import { HEADINGS } from "@/trace/wording";
import sample from "../fixtures/two-tanks.json";
import { emptyLog, importInto } from "../support/logs";

const bottle = (id, kitTypeId) => ({
  ...sample.bottles[7],
  id,
  kitTypeId,
  expiresOn: "2026-05-11",
});
const bottles = [
  bottle("old", "half-drop-kh"),
  bottle("new", "half-drop-kh"),
  bottle("meter", "hanna-hi772"),
];
const usual = [1, 2, 3].map((day) => ["old", day, 16]);
const pairs = [1, 2, 3].map((day) => ["meter", day, 7]);

// Every bottle here has expired. The last reading is the one traced.
test.each([
  ["Too few earlier readings to compare", [...usual.slice(1), ["old", 9, 12]]],
  ["In line with recent readings", [...usual, ["old", 9, 17]]],
  ["Points to the tank", [...usual, ["new", 9, 14], ["old", 9, 12]]],
  ["Points to the reagent or the test", [...usual, ["new", 9, 15], ["old", 9, 12]]],
  ["Can't tell yet", [...usual, ["old", 9, 12]]],
  ["Can't tell yet", [...usual, ...pairs.slice(1), ["meter", 9, 7], ["old", 9, 12]]],
  ["Points to the reagent or the test", [...usual, ...pairs, ["meter", 9, 7], ["old", 9, 12]]],
  ["Points to the tank", [...usual, ...pairs, ["meter", 9, 5], ["old", 9, 12]]],
])("%s (%#)", async (heading, tests: any[]) => {
  const readings = tests.map(([bottleId, day, rawCount], at) => ({
    ...sample.readings[0],
    id: `r${at}`,
    bottleId,
    rawCount,
    takenAt: new Date(Date.UTC(2026, 5, day, 12, at)).toISOString(),
  }));
  const log = await emptyLog();
  await importInto(log, { ...sample, bottles, readings });
  const { finding } = await log.read(async (sql) =>
    gatherEvidence(sql, await findReadingInFull(sql, readings.at(-1).id), 3),
  );
  expect(HEADINGS[finding]).toBe(heading);
});
