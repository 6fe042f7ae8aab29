import { test as base, expect } from "@playwright/test";
import { readFileSync } from "node:fs";

export function keeperOf(page) {
  const named = (name) => ({ name, exact: typeof name === "string" });
  const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  let devTools;
  const keeper = {
    go: (path) => page.goto(path),
    tap: (name) => page.getByRole("button", named(name)).first().click(),
    pick: (name) => page.getByRole("radio", named(name)).click(),
    answer: (name) => page.getByRole("dialog").getByRole("button", named(name)).click(),
    type: (label, text) => page.getByRole("textbox", named(label)).fill(text),
    holds: (label, text) => expect(page.getByRole("textbox", named(label))).toHaveValue(text),
    see: (text) => expect(shown(text).first()).toBeVisible(),
    gone: (text) => expect(shown(text)).toHaveCount(0),
    seeId: (id) => expect(page.getByTestId(id)).toBeVisible(),
    async travel(timezoneId, instant) {
      devTools ??= await page.context().newCDPSession(page);
      await devTools.send("Emulation.setTimezoneOverride", { timezoneId });
      await page.clock.setSystemTime(instant);
    },
    async choose(button, file) {
      const chooser = page.waitForEvent("filechooser");
      await keeper.tap(button);
      await (await chooser).setFiles(file);
    },
    async download(button) {
      const download = page.waitForEvent("download");
      await keeper.tap(button);
      return readFileSync(await (await download).path());
    },
    csvLines: async () =>
      String(await keeper.download("Export CSV"))
        .trim()
        .split("\r\n"),
    importFile: (text) =>
      keeper.choose("Import", {
        name: "log.json",
        mimeType: "application/json",
        buffer: Buffer.from(text),
      }),
  };
  return keeper;
}

/** Every test also asserts that nothing is thrown and that no request leaves the app. */
export const test = base.extend<{ keeper: any }>({
  keeper: async ({ page, baseURL }, provide) => {
    const trouble = [];
    page.on("pageerror", (error) => trouble.push(error.message));
    page.on("request", (request) => {
      const url = request.url();
      if (!url.includes(baseURL) && !url.startsWith("data:")) trouble.push(url);
    });
    await page.goto("/");
    const keeper = keeperOf(page);
    await keeper.see("No tanks yet");
    await provide(keeper);
    expect(trouble).toEqual([]);
  },
});
