const { defineConfig } = require("@playwright/test");
const { execSync } = require("node:child_process");

const baseURL = "http://127.0.0.1:8090";
const executablePath = execSync("command -v chromium || command -v chromium-browser")
  .toString()
  .trim();

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    actionTimeout: 10_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath, args: ["--disable-background-networking", "--disable-quic"] },
  },
  webServer: { command: "npm run serve", url: baseURL, reuseExistingServer: !process.env.CI },
});
