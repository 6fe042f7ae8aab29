import { chooseDestination } from "@/backup/destination";
import { exportLog } from "@/backup/exportLog";
import { unpack } from "@/backup/unpack";
import { deriveValue } from "@/kits/conversion";
import fc from "fast-check";
import { Directory, Paths } from "expo-file-system";
import JSZip from "jszip";
import { Alert } from "react-native";
import sample from "../fixtures/two-tanks.json";
import { correct } from "../support/correct";
import { emptyLog, exportsOf, importInto, recordsOf, sampleLog } from "../support/logs";

async function valuesOf(log) {
  const { readings, bottles, kitTypes } = await recordsOf(log);
  const kitOf = (id) =>
    kitTypes.find((kit) => kit.id === bottles.find((bottle) => bottle.id === id).kitTypeId);
  return readings.map(({ bottleId, rawCount }) => deriveValue(kitOf(bottleId), rawCount));
}

test("after any corrections, swapped files give the same values and an older backup changes none", async () => {
  const step = fc.record({
    device: fc.nat(1),
    bottle: fc.nat(4),
    alone: fc.boolean(),
    offset: fc.integer({ min: 16, max: 20 }),
  });
  const run = async (steps) => {
    const logs = [await sampleLog(), await sampleLog()];
    for (const { device, bottle, alone, offset } of steps) {
      const { id, kitTypeId } = (await recordsOf(logs[device])).bottles.find(
        (each) => each.id === sample.bottles[bottle].id,
      );
      await correct(logs[device], kitTypeId, { offset }, alone ? [id] : "all");
    }
    const files = [await exportsOf(logs[0], "json"), await exportsOf(logs[1], "json")].flat();
    await importInto(logs[0], files[1]);
    await importInto(logs[1], files[0]);
    const agreed = await valuesOf(logs[1]);
    expect(await valuesOf(logs[0])).toEqual(agreed);
    for (const older of [sample, ...files]) await importInto(logs[0], older);
    expect(await valuesOf(logs[0])).toEqual(agreed);
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 6 }), run), {
    numRuns: 12,
  });
});

test("a zip that was zipped again inside a folder imports", async () => {
  const zip = new JSZip()
    .file("copy/reef-log.json", JSON.stringify(sample))
    .file("__MACOSX/copy/._reef-log.json", "x");
  const log = await emptyLog();
  await importInto(log, await zip.generateAsync({ type: "uint8array" }));
  expect((await recordsOf(log)).readings).toHaveLength(600);
});

test("a file past the limits is refused, unread where its size is known", async () => {
  const load = jest.fn();
  await expect(unpack({ size: 201e6, load }, () => {})).rejects.toThrow(/limit is 200 MB/);
  expect(load).not.toHaveBeenCalled();
  const tooMany = { ...sample, readings: Array(500_001).fill(0) };
  await expect(importInto(await emptyLog(), tooMany)).rejects.toThrow(/limit is 500,000/);
});

test("check 9: a phone saves the CSV in the chosen folder, and cancelling does nothing", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) => buttons[1].onPress());
  const folder = new Directory(Paths.document, "chosen");
  folder.create({ intermediates: true });
  const pick = jest.spyOn(Directory, "pickDirectoryAsync");
  pick.mockRejectedValueOnce(new Error("The file picker was cancelled by the user"));
  expect(await chooseDestination()).toBeNull();
  pick.mockResolvedValueOnce(folder);
  await exportLog(await sampleLog(), "csv", (await chooseDestination()).put, () => {});
  const [file]: any[] = folder.list();
  expect((await file.text()).trim().split("\r\n")).toHaveLength(601);
});
