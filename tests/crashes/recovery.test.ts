import { allowCrashReports } from "@/crashes/crashQueue";
import { loadPreferences, preferencesState } from "@/settings/preferences";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderRouter } from "expo-router/testing-library";
import { keeper, openApp } from "../support/keeper";
import { sqlite } from "../support/nativeSqlite";

jest.mock("@/settings/components/AboutApp", () => ({
  AboutApp() {
    throw new RangeError("Secret tank");
  },
}));

afterEach(() => void (sqlite.beforeStatement = () => {}));

test("a screen that throws gives way to the recovery screen, and is reported without its message", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await allowCrashReports(true);
  await openApp();
  await keeper.go("/settings");
  await keeper.see("Everything you saved is still in your log.");
  const queued = await AsyncStorage.getItem("crash-reports");
  expect(JSON.parse(queued)).toMatchObject([{ kind: "RangeError" }]);
  expect(queued).not.toMatch(/Secret/);
});

test("a log that cannot be opened says so, and is not replaced by an empty one", async () => {
  const statements = [];
  sqlite.beforeStatement = (source) => {
    statements.push(source);
    if (source === "PRAGMA user_version") throw new Error("database disk image is malformed");
  };
  renderRouter("./src/app");
  await keeper.see("Your log did not open");
  expect(statements.filter((source) => !source.startsWith("PRAGMA"))).toEqual([]);
});

test.each(["{oops", '{"lotWindowN":9,"crashReportsOptIn":"yes"}'])(
  "damaged settings (%s) fall back to the defaults",
  async (stored) => {
    await AsyncStorage.setItem("settings", stored);
    await loadPreferences();
    expect(preferencesState).toMatchObject({ lotWindowN: 3, crashReportsOptIn: false });
  },
);
