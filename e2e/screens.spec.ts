// Set SHOTS to a folder to keep a picture of each screen.
import { expect } from "@playwright/test";
import { importLog } from "../tests/acceptance/checks";
import sample from "../tests/fixtures/two-tanks.json";
import { test } from "./keeper";
import { EMPTY_TOUR, FULL_TOUR, longWinded } from "./tour";

const LOOKS = [
  { name: "light", colorScheme: "light", width: 390, height: 844 },
  { name: "dark", colorScheme: "dark", width: 390, height: 844 },
  { name: "narrow", colorScheme: "dark", width: 320, height: 568, long: true },
  { name: "large text", colorScheme: "light", width: 320, height: 693, long: true, fontScale: 2 },
] as const;

/** A browser has no text-size setting that the app can see, so this does what a phone would. */
async function scaleText(page, scale) {
  await page.route("**/entry-*.js", async (route) => {
    const bundle = await (await route.fetch()).text();
    const scaled = (size) =>
      size === 52 ? size * 1.3 : [15, 17, 20, 24, 28].includes(size) ? size * scale : size;
    const body = bundle
      .replace(/fontScale:1\b/g, `fontScale:${scale}`)
      .replace(/fontSize:(\d+)/g, (_, size) => `fontSize:${scaled(Number(size))}`);
    await route.fulfill({ body, contentType: "text/javascript" });
  });
}

/** Runs in the page: serious axe findings, text that is cut off sideways, and a crowded-out page. */
async function faultsOnScreen() {
  const { violations } = await (window as any).axe.run();
  const faults = violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 110)}`);
  for (const text of document.querySelectorAll('[dir="auto"]:not(h1, textarea), input')) {
    const { left, right, width } = text.getBoundingClientRect();
    const cut = text.scrollWidth > text.clientWidth + 1 && text.tagName !== "INPUT";
    if (width > 0 && (left < 0 || right > innerWidth || cut))
      faults.push(`cut: ${text.textContent}`);
  }
  for (const page of document.querySelectorAll('[data-testid="page"]')) {
    if (page.checkVisibility() && page.clientHeight < innerHeight / 3)
      faults.push("no room to scroll");
  }
  return faults;
}

for (const { name, colorScheme, width, height, long, fontScale } of LOOKS as any) {
  test(`every screen is accessible and fits: ${name}`, async ({ keeper, page }) => {
    test.setTimeout(360_000);
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.addInitScript({ path: "node_modules/axe-core/axe.min.js" });
    if (fontScale) await scaleText(page, fontScale);

    const found = [];
    async function visit(tour) {
      for (const [stop, path, steps] of tour) {
        if (path) await keeper.go(path);
        await page.getByRole("heading").first().waitFor();
        await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
        await steps?.(keeper);
        await page.waitForTimeout(300);
        found.push(...(await page.evaluate(faultsOnScreen)).map((fault) => `${stop}, ${fault}`));
        if (process.env.SHOTS)
          await page.screenshot({ path: `${process.env.SHOTS}/${name}/${stop}.png` });
      }
    }

    await visit(EMPTY_TOUR);
    await importLog(keeper, long ? longWinded() : sample);
    await visit(FULL_TOUR);
    expect(found).toEqual([]);
  });
}
