import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";
import { CHECKS, FIVE, seed } from "../tests/acceptance/checks";
import { test } from "./keeper";

for (const [name, check] of Object.entries(CHECKS)) test(name, ({ keeper }) => check(keeper));

async function importSample(keeper) {
  await keeper.go("/settings");
  await keeper.choose("Import", "tests/fixtures/two-tanks.json");
  await keeper.tap("Merge");
  await keeper.see("Import complete");
}

test("checks 5, 8 and 10: camera denied, scrub to a photo, delete it", async ({
  keeper,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await seed(keeper, [["mine"]], FIVE);
  await keeper.go("/log");
  await keeper.tap("Add photo");
  await keeper.see("Camera access off: use gallery or enable in system settings");
  await keeper.choose("Gallery", "assets/images/icon.png");
  await keeper.see("Remove photo");
  await keeper.type("Count", "20");
  await keeper.tap("Save");
  await keeper.see(/^Saved/);

  await keeper.go("/tanks/t/alkalinity");
  const { x, y, width } = await page.getByTestId("scrub-area").boundingBox();
  await page.mouse.move(x + width / 2, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 100, { steps: 8 });
  await keeper.see("1 of 6");
  await page.mouse.move(x + width - 10, y + 100, { steps: 8 });
  await page.mouse.up();
  const card = page.getByTestId("scrub-card");
  await expect(card).toContainText(/20 drops.*lot L0/);
  await expect(card.locator("img")).toBeVisible();

  const photos = () =>
    page.evaluate(
      () =>
        new Promise((resolve) => {
          indexedDB.open("reef-log-photos").onsuccess = ({ target }: any) => {
            const count = target.result.transaction("photos").objectStore("photos").count();
            count.onsuccess = () => resolve(count.result);
          };
        }),
    );
  expect(await photos()).toBe(1);
  await card.click();
  await keeper.tap("Delete reading");
  await keeper.answer("Delete");
  await keeper.see("5 of 5");
  await expect.poll(photos).toBe(0);
  await keeper.go("/shelf");
  await keeper.see(/^5\/50 used/);
});

test("check 9: the CSV has one row per reading", async ({ keeper, page }) => {
  await importSample(keeper);
  const download = page.waitForEvent("download");
  await keeper.tap("Export CSV");
  const lines = readFileSync(await (await download).path(), "utf8")
    .trim()
    .split("\r\n");
  expect(lines[0]).toBe(
    "tank,parameter,takenAt,rawCount,factor,value,unit,kit,lot,expiresOn,expiredAtRead",
  );
  expect(lines).toHaveLength(601);
});

test("a five-parameter round takes 11 touches", async ({ keeper, page }) => {
  await importSample(keeper);
  await keeper.go("/");
  let touches = 1;
  await page.getByRole("tab", { name: "Log" }).click();
  for (const parameter of ["Alkalinity", "Calcium", "Magnesium", "Nitrate", "Phosphate"]) {
    for (const button of [/^\d/, "Save & next"]) await keeper.tap(button).then(() => touches++);
    await keeper.see(new RegExp(`^Saved: ${parameter}`));
  }
  expect(touches).toBe(11);
});

test("a second tab is told to close the first", async ({ keeper, context }) => {
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await keeper.see("No tanks yet");
});

const SCREENS =
  `/ /log /shelf /settings /tanks/new /tanks/display /tanks/display/alkalinity /kits /kits/new
  /readings/reading-000101 /readings/reading-000101/edit /bottles/salifert-kh-3 /bottles/new?kit=api-kh
  /kits/salifert-kh /kits/half-drop-kh/correct`.split(/\s+/);

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds nothing serious in ${colorScheme}`, async ({ keeper, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await importSample(keeper);
    const found = [];
    for (const path of SCREENS) {
      await keeper.go(path);
      await page.getByRole("heading").first().waitFor();
      await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
      await page.addScriptTag({ path: "node_modules/axe-core/axe.min.js" });
      const { violations } = await page.evaluate(() => (window as any).axe.run());
      const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
      found.push(...serious.map(({ id, nodes }) => `${path} ${id} ${nodes[0].html.slice(0, 110)}`));
    }
    expect(found).toEqual([]);
  });
}
