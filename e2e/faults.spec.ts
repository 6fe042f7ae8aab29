import { chromium, expect } from "@playwright/test";
import { writeFileSync } from "node:fs";
import { generateLog } from "../bench/generateLog.mjs";
import { importLog } from "../tests/acceptance/checks";
import { keeperOf, test } from "./keeper";

test("a second tab is told to close the first, and opens the log once it has", async ({
  keeper,
  page,
  context,
}) => {
  await importLog(keeper);
  const second = keeperOf(await context.newPage());
  await second.go("/");
  await second.see(/open in another tab/);
  await keeper.go("/");
  await keeper.see("Display reef");
  await page.close();
  await second.tap("Try again");
  await second.see("Display reef");
});

test("a browser killed in the middle of an import comes back with the log as it was", async ({
  baseURL,
  launchOptions,
}, info) => {
  test.slow();
  const launch = async () => {
    const context = await chromium.launchPersistentContext(info.outputPath("profile"), {
      ...launchOptions,
      baseURL,
    });
    const page = await context.newPage();
    return { context, page, keeper: keeperOf(page) };
  };

  const first = await launch();
  await importLog(first.keeper);
  // Larger than SQLite's cache, so that uncommitted pages reach the file.
  writeFileSync(info.outputPath("large.json"), generateLog("100y", 1));
  await first.keeper.choose("Import", info.outputPath("large.json"));
  await first.page.getByRole("button", { name: "Merge" }).click({ timeout: 120_000 });
  const devTools = await first.context.browser().newBrowserCDPSession();
  const nearlyDone = () =>
    Number(document.querySelector('[aria-label="Merging"]')?.ariaValueNow) >= 80;
  await first.page.waitForFunction(nearlyDone, null, { timeout: 120_000 });
  for (const { id } of (await devTools.send("SystemInfo.getProcessInfo")).processInfo) {
    try {
      process.kill(id, "SIGKILL");
    } catch (error) {
      // A helper process may already have gone with its parent.
      if (error.code !== "ESRCH") throw error;
    }
  }

  const { context, keeper } = await launch();
  await keeper.go("/");
  await keeper.see("Display reef");
  await keeper.gone("Reef");
  await keeper.go("/settings");
  expect(await keeper.csvLines()).toHaveLength(601);
  await context.close();
});
