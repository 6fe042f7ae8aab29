import { execFileSync } from "node:child_process";
import { readFileSync, readdirSync, existsSync } from "node:fs";

// The Info.plist and manifest as Expo's plugins leave them.
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
);
const { ios, android } = config._internal.modResults;

test("iOS explains the camera and the photo picker, and shares no files", () => {
  const asked = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription|FileSharing|InPlace|BackgroundModes/.test(key),
  );
  expect(asked.sort()).toEqual([
    "NSCameraUsageDescription",
    // expo-dev-client's, which it strips from a release build.
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(ios.entitlements).toEqual({});
});

test("Android is left with the camera, the haptic tick and the network, whatever libraries bring", () => {
  const fromLibraries = readdirSync("node_modules")
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, "utf8").matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map((match) => match[1]);
  const granted = new Set(fromLibraries);
  for (const { $ } of android.manifest.manifest["uses-permission"]) {
    granted[$["tools:node"] === "remove" ? "delete" : "add"]($["android:name"]);
  }
  expect([...granted].sort()).toEqual(
    ["CAMERA", "INTERNET", "VIBRATE"].map((name) => `android.permission.${name}`),
  );
});

test("the app has its own icon and splash, and no barcode scanner or hosted project", () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const images = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  expect(images.map(existsSync)).toEqual([true, true, true]);
  expect(ios.podfileProperties["expo.camera.barcode-scanner-enabled"]).toBe("false");
  expect([config.extra?.eas, config.updates]).toEqual([undefined, undefined]);
});
