/* eslint-disable @typescript-eslint/no-require-imports */
import "react-native-gesture-handler/jestSetup";
import fc from "fast-check";

fc.configureGlobal({ seed: 20270106 });

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ decimalSeparator: ".", digitGroupingSeparator: "," }]),
}));
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient", () => ({
  registerDatabaseForDevToolsAsync() {},
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
