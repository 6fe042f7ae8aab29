import { expect } from "@playwright/test";
import { CHECKS, FIVE, importLog, seed } from "../tests/acceptance/checks";
import { test } from "./keeper";

for (const [name, check] of Object.entries(CHECKS)) test(name, ({ keeper }) => check(keeper));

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

test("check 9: the CSV has one row per reading", async ({ keeper }) => {
  await importLog(keeper);
  const lines = await keeper.csvLines();
  expect(lines[0]).toBe(
    "tank,parameter,takenAt,rawCount,factor,value,unit,kit,lot,expiresOn,expiredAtRead",
  );
  expect(lines).toHaveLength(601);
});

test("a five-parameter round takes 11 touches", async ({ keeper, page }) => {
  await importLog(keeper);
  await keeper.go("/");
  let touches = 1;
  await page.getByRole("tab", { name: "Log" }).click();
  for (const parameter of ["Alkalinity", "Calcium", "Magnesium", "Nitrate", "Phosphate"]) {
    for (const button of [/^\d/, "Save & next"]) await keeper.tap(button).then(() => touches++);
    await keeper.see(new RegExp(`^Saved: ${parameter}`));
  }
  expect(touches).toBe(11);
});
