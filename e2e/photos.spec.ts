import { expect } from "@playwright/test";
import JSZip from "jszip";
import { FIVE, seed } from "../tests/acceptance/checks";
import config from "../playwright.config";
import { test } from "./keeper";

const { launchOptions } = config.use;
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, "--use-fake-device-for-media-stream"],
  },
});

/** A 3200 by 2400 JPEG whose EXIF says to turn it upright, and that it was taken north of the equator. */
async function sidewaysPhoto(page) {
  const plain = await page.evaluate(() =>
    Object.assign(document.createElement("canvas"), { width: 3200, height: 2400 }).toDataURL(
      "image/jpeg",
    ),
  );
  const exif = [
    "ffe1 0040 457869660000 4d4d002a00000008",
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    "0001 0001 0002 00000002 4e000000 00000000",
  ];
  const jpeg = Buffer.from(plain.split(",")[1], "base64");
  const segment = Buffer.from(exif.join("").replaceAll(" ", ""), "hex");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
  return { name: "vial.jpg", mimeType: "image/jpeg", buffer };
}

/** Saves the reading, and gives the size of its photo as the scrub card loads it. */
async function saveAndMeasure(keeper, page) {
  await keeper.see("Remove photo");
  await keeper.tap("Save");
  await keeper.see(/^Saved/);
  await keeper.go("/tanks/t/alkalinity");
  return page
    .getByTestId("scrub-card")
    .locator("img")
    .evaluate(async (image) => {
      await image.decode();
      return [image.naturalWidth, image.naturalHeight];
    });
}

test.beforeEach(async ({ keeper }) => {
  await seed(keeper, [["mine"]], FIVE);
  await keeper.go("/log");
  await keeper.type("Count", "20");
  await keeper.tap("Add photo");
});

test("a gallery photo is stored upright, at 1600 px and with no EXIF", async ({ keeper, page }) => {
  await keeper.choose("Gallery", await sidewaysPhoto(page));
  expect(await saveAndMeasure(keeper, page)).toEqual([1200, 1600]);
  await keeper.go("/settings");
  const [stored] = (await JSZip.loadAsync(await keeper.download("Export zip"))).file(/^photos\/./);
  expect((await stored.async("nodebuffer")).includes("Exif")).toBe(false);
});

test("the camera takes a photo", async ({ keeper, page, context }) => {
  await context.grantPermissions(["camera"]);
  await keeper.tap("Camera");
  await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
  await keeper.tap("Capture");
  expect(Math.min(...(await saveAndMeasure(keeper, page)))).toBeGreaterThan(100);
});
