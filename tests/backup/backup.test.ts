import { retireBottle } from "@/bottles/bottleStore";
import { saveKit } from "@/kits/kitStore";
import { photoSize, readPhoto, removePhoto } from "@/photos/photoFiles";
import { deleteReading, deleteTank, saveReading } from "@/readings/readingStore";
import fc from "fast-check";
import Papa from "papaparse";
import sample from "../fixtures/two-tanks.json";
import { correct } from "../support/correct";
import { emptyLog, entry, exportsOf, importInto, recordsOf, sampleLog } from "../support/logs";

const edited = (change) => {
  const file = JSON.parse(JSON.stringify(sample));
  change(file);
  return file;
};
const sorted = (records) => ({
  ...records,
  kitTypes: records.kitTypes.sort((a, b) => a.id.localeCompare(b.id)),
});

test("export then import gives back every record and photo, and twice changes nothing", async () => {
  const note = fc
    .string({ unit: "grapheme", maxLength: 20 })
    .map((text) => `n${text.replace(/\0/g, "")}n`);
  const run = async (text, factor, photo) => {
    const log = await sampleLog();
    const { photoPath } = await saveReading(log, { ...entry, note: text }, photo);
    await correct(log, "half-drop-kh", { factorPerStep: factor / 100 });
    const parts = await exportsOf(log, "zip", 100_000);
    expect(parts.length).toBeGreaterThan(1);
    await removePhoto(photoPath);
    const other = await emptyLog();
    for (const part of parts.reverse()) await importInto(other, part);
    expect(await recordsOf(other)).toEqual(await recordsOf(log));
    expect([...(await readPhoto(photoPath))]).toEqual([...photo]);
    const again = await importInto(other, parts[0]);
    expect(Object.values(again.merge.writes).flat()).toEqual([]);
  };
  const photo = fc.uint8Array({ minLength: 1 });
  await fc.assert(fc.asyncProperty(note, fc.integer({ min: 51, max: 99 }), photo, run), {
    numRuns: 3,
  });
});

test("swapped files agree, and neither an old backup nor a later edit undoes a correction", async () => {
  const [a, b] = [await sampleLog(), await sampleLog()];
  await correct(a, "half-drop-kh", { factorPerStep: 0.6 });
  const { target } = await correct(a, "salifert-kh", { offset: 16 });
  await new Promise((resolve) => setTimeout(resolve, 5));
  await saveKit(b, { ...(await recordsOf(b)).kitTypes[0], name: "Renamed" }, "half-drop-kh");
  await retireBottle(b, "salifert-kh-3");
  const [[fromA], [fromB]] = [await exportsOf(a, "json"), await exportsOf(b, "json")];
  await importInto(a, fromB);
  expect((await importInto(b, fromA)).merge.rederived).toBe(320);
  await importInto(a, sample);
  const merged = await recordsOf(a);
  expect(merged.kitTypes[0]).toMatchObject({ name: "Renamed", factorPerStep: 0.6, revision: 2 });
  expect(merged.bottles.find(({ id }) => id === "salifert-kh-3").kitTypeId).toBe(target.id);
  expect(sorted(await recordsOf(b))).toEqual(sorted(merged));
});

test.each([
  [/cut off/, JSON.stringify(sample).slice(0, 5000)],
  [/CSV/, "tank,parameter\r\nA,ph"],
  [/not a Reef Test Log backup/, { logs: [] }],
  [/schemaVersion 2/, { ...sample, schemaVersion: 2 }],
  [/bottle “gone”, which is missing/, edited((file) => (file.readings[9].bottleId = "gone"))],
  [/repeated/, edited((file) => file.tanks.push(file.tanks[0]))],
  [/not a possible date/, edited((file) => (file.bottles[0].openedOn = "2026-02-30"))],
  [/no path/, edited((file) => (file.readings[0].photoPath = "../a.jpg"))],
])("a bad file is refused with %s", async (cause, file) => {
  const log = await emptyLog();
  await expect(importInto(log, file)).rejects.toThrow(cause);
  expect((await recordsOf(log)).tanks).toEqual([]);
});

test("a BOM, CRLF and unknown keys make no difference", async () => {
  const log = await emptyLog();
  await importInto(
    log,
    `\uFEFF${JSON.stringify({ extra: 1, ...sample }, null, 4).replace(/\n/g, "\r\n")}`,
  );
  expect(await recordsOf(log)).toEqual(await recordsOf(await sampleLog()));
});

test("awkward text survives the CSV as text", async () => {
  const log = await emptyLog();
  await importInto(
    log,
    edited((file) => ((file.tanks[0].name = '36" Würfel, 珊瑚'), (file.bottles[0].lot = "=1+2"))),
  );
  const [csv] = await exportsOf(log, "csv");
  expect(csv[0]).toBe("\uFEFF");
  expect(Papa.parse(csv).data[1].join("|")).toBe(
    `36" Würfel, 珊瑚|alkalinity|2026-05-10T18:01:00+01:00|0.45|-16|8.48|dKH|Salifert KH/Alk|'=1+2|2031-02-13|false`,
  );
});

test("deleting a reading or a tank removes its photo, and only a reading lowers testsUsed", async () => {
  const log = await sampleLog();
  const used = async () =>
    (await recordsOf(log)).bottles.find(({ id }) => id === entry.bottleId).testsUsed;
  const [one, two] = [
    await saveReading(log, entry, new Uint8Array(3)),
    await saveReading(log, entry, new Uint8Array(3)),
  ];
  await deleteReading(log, one.id);
  expect([await photoSize(one.photoPath), await photoSize(two.photoPath), await used()]).toEqual([
    null,
    3,
    21,
  ]);
  await deleteTank(log, "frag");
  expect([await photoSize(two.photoPath), await used()]).toEqual([null, 21]);
});
