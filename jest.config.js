const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
  transform: {
    "\\.m?[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  moduleNameMapper: {
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^\\./ExpoSQLite$": "<rootDir>/tests/support/nativeSqlite.ts",
    "^valtio$": "<rootDir>/node_modules/valtio/index.js",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|d3-array|internmap))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { testTimeout: 180_000, projects: [project("ios"), project("android")] };
