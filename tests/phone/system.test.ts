import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";
import { FIVE, seed } from "../acceptance/checks";
import { keeper, openApp } from "../support/keeper";
import { sqlite } from "../support/nativeSqlite";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: "DateTimePicker" }));

const isIos = Platform.OS === "ios";

beforeEach(async () => {
  (AppState.addEventListener as any).mockClear();
  await openApp();
  await seed(keeper, [["mine"]], FIVE);
});

test("the system's date picker opens on the field's day, and gives back a local day", async () => {
  await keeper.go("/bottles/b0/edit");
  await keeper.tap("Pick expiry date");
  const picker = screen.UNSAFE_getByType("DateTimePicker" as any);
  expect(picker.props.value).toEqual(new Date(2099, 0, 1));
  fireEvent(picker, "valueChange", {}, new Date(2099, 2, 31));
  if (isIos) await keeper.tap("Done");
  await keeper.holds("Expiry date", "2099-03-31");
  expect(screen.UNSAFE_queryByType("DateTimePicker" as any)).toBeNull();
});

test("an export leaves no copy behind: shared on iOS, or refused by a full folder on Android", async () => {
  const folder = new Directory(Paths.document, "full");
  folder.create({ intermediates: true });
  if (isIos) {
    const shared = [];
    (shareAsync as any).mockImplementation(async (uri) =>
      shared.push(uri, await new File(uri).text()),
    );
    await keeper.tap("Export JSON");
    await keeper.answer("Share");
    await screen.findByRole("button", { name: "Export JSON", disabled: false });
    expect(JSON.parse(shared[1]).readings).toHaveLength(5);
    expect(new File(shared[0]).exists).toBe(false);
  } else {
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("write failed: ENOSPC (No space left on device)");
    });
    await keeper.tap("Export JSON");
    await keeper.see(/^Storage is full/);
  }
  expect(folder.list()).toEqual([]);
});

test("a cancelled import does nothing, and only iOS's copy of a picked file is deleted", async () => {
  expect(new File(Paths.cache, "picked.json").exists).toBe(!isIos);
  (getDocumentAsync as any).mockResolvedValue({ canceled: true, assets: null });
  await keeper.tap("Import");
  await keeper.gone("Import complete");
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.queryByText("Merge")).toBeNull();
});

test("a screen left open for days is brought up to date when the app comes back", async () => {
  await keeper.go("/shelf");
  await keeper.see(/· OK$/);
  jest.setSystemTime(new Date(2099, 0, 2, 12));
  await act(async () => {
    for (const [event, listener] of (AppState.addEventListener as any).mock.calls) {
      if (event === "change") listener("active");
    }
  });
  await keeper.see(/· Expired$/);
});

test("on a German phone a point before three digits is asked about, and a comma is decimal", async () => {
  const locales = getLocales as any;
  const english = locales();
  locales.mockReturnValue([{ decimalSeparator: ",", digitGroupingSeparator: "." }]);
  await keeper.go("/tanks/t/edit");
  await keeper.type("Volume (litres)", "1.200");
  await keeper.tap("Save");
  await keeper.see("“1.200” could mean two things. Type 1200 or 1,200.");
  await keeper.type("Volume (litres)", " 1,200 ");
  await keeper.tap("Save");
  await keeper.gone("Optional");
  locales.mockReturnValue(english);
  expect(sqlite.db.prepare("SELECT volumeL FROM tanks").pluck().get()).toBe(1.2);
});
