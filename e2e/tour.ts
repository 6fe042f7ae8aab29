import sample from "../tests/fixtures/two-tanks.json";

/** The sample, with names and a note as long as the forms allow. */
export function longWinded() {
  const log: any = structuredClone(sample);
  log.tanks[0].name = "Living room peninsula, mixed reef (2019)";
  log.tanks[1].name = "Korallenablegerquarantänebeckenanlage123";
  log.kitTypes[0].name =
    "Professional carbonate hardness titration, high-resolution 10 ml sample, refill";
  log.kitTypes[0].countLabel = "drops until the colour changes";
  for (const bottle of log.bottles) bottle.lot = `${bottle.lot}-2026/0412-`.padEnd(30, "0");
  for (const reading of log.readings) reading.note = "Cloudy after the water change. ".repeat(16);
  return log;
}

type Stop = [name: string, path: string | null, steps?: (keeper) => Promise<unknown>];

/** Every screen and state. With no path, a stop goes on from the one before. */
export const EMPTY_TOUR: Stop[] = [
  ["no tanks", "/"],
  ["no bottles", "/shelf"],
  ["not found", "/readings/none"],
  ["new tank, refused", "/tanks/new", (keeper) => keeper.tap("Save")],
];

export const FULL_TOUR: Stop[] = [
  ["tanks", "/"],
  ["tank", "/tanks/display"],
  ["delete tank", null, (keeper) => keeper.tap("Delete tank")],
  ["edit tank", "/tanks/frag/edit"],
  ["log", "/log?tank=display", (keeper) => keeper.tap(/^\d/)],
  [
    "log, extras",
    null,
    async (keeper) => {
      for (const button of [/^Now/, "Add note", "Add photo"]) await keeper.tap(button);
    },
  ],
  ["log, picker", null, (keeper) => keeper.tap(/^Bottle:/)],
  ["log, colour", "/log?tank=frag&parameter=nitrate", (keeper) => keeper.tap("5 ppm")],
  [
    "log, photo",
    null,
    async (keeper) => {
      await keeper.tap("Add photo");
      await keeper.choose("Gallery", "assets/images/icon.png");
      await keeper.see("Remove photo");
    },
  ],
  [
    "series, photo",
    null,
    async (keeper) => {
      await keeper.tap("Save");
      await keeper.see(/^Saved/);
      await keeper.go("/tanks/frag/nitrate");
      await keeper.seeId("scrub-card");
    },
  ],
  ["reading, photo", null, (keeper) => keeper.tap(/^5.0 ppm/)],
  ["photo", null, (keeper) => keeper.tap("Show photo full screen")],
  ["log, no bottle", "/log?parameter=iodine"],
  ["series", "/tanks/display/alkalinity?range=all", (keeper) => keeper.see(/pairs\)$/)],
  ["series, phosphate", "/tanks/display/phosphate?range=1y"],
  ["series, empty", "/tanks/frag/iodine"],
  ["reading", "/readings/reading-000101"],
  ["edit reading", "/readings/reading-000101/edit"],
  ["shelf", "/shelf"],
  ["bottle", "/bottles/half-drop-kh-2"],
  ["retire", null, (keeper) => keeper.tap("Retire")],
  ["edit bottle", "/bottles/half-drop-kh-2/edit"],
  ["move bottle", "/bottles/half-drop-kh-2/move"],
  ["move bottle, preview", null, (keeper) => keeper.tap(/^API KH/)],
  ["choose a kit", "/bottles/new"],
  ["new bottle, refused", "/bottles/new?kit=salifert-kh", (keeper) => keeper.tap("Save")],
  ["catalogue", "/kits"],
  ["reference kit", "/kits/salifert-kh"],
  ["new kit", "/kits/new"],
  ["new colour kit", "/kits/new?from=salifert-no3"],
  ["edit kit", "/kits/half-drop-kh/edit"],
  [
    "correction, slip",
    "/kits/half-drop-kh/correct",
    async (keeper) => {
      await keeper.type("Factor", "6");
      await keeper.tap("Use a reference solution");
      await keeper.pick("Only some");
      await keeper.pick("All bottles");
    },
  ],
  ["correction", "/kits/half-drop-kh/correct", (keeper) => keeper.type("Factor", "0.6")],
  [
    "corrected kit",
    null,
    async (keeper) => {
      await keeper.tap("Re-derive");
      await keeper.see(/readings re-derived$/);
      await keeper.go("/kits/half-drop-kh");
      await keeper.see("Corrections");
    },
  ],
  ["settings", "/settings"],
  [
    "import",
    null,
    async (keeper) => {
      await keeper.importFile(JSON.stringify(sample));
      await keeper.see("Check before merging");
    },
  ],
];
