const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder imports only from itself and from the rows below it.
const ROWS = [
  ["app"],
  ["backup", "corrections", "trace"],
  ["series"],
  ["readings"],
  ["bottles", "tanks", "photos"],
  ["kits", "crashes"],
  ["settings"],
  ["storage", "ui", "measures"],
];

const oneWayImports = ROWS.flatMap((row, depth) =>
  row.map((folder) => ({
    files: [`src/${folder}/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "^\\.", message: "Import through @/." },
            { regex: "^date-fns$", message: "Import date-fns/<function>: Metro bundles it whole." },
            { regex: "^@expo/vector-icons$", message: "Use Glyph: one icon font is bundled." },
            ...ROWS.slice(0, depth + 1)
              .flat()
              .filter((other) => other !== folder)
              .map((other) => ({
                regex: `^@/${other}/`,
                message: `src/${folder} may import only from the rows below it.`,
              })),
          ],
        },
      ],
    },
  })),
);

const BROWSER_ONLY = ["window", "document", "navigator", "localStorage", "indexedDB", "crypto"];
const NOT_IN_HERMES = ["toSorted", "groupBy", "fromAsync", "isWellFormed", "toWellFormed"];

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "ios/", "android/", "test-results/", "expo-env.d.ts"] },
  expo,
  ...oneWayImports,
  {
    files: ["src/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["**/*.web.*"],
    rules: {
      "no-restricted-globals": ["error", ...BROWSER_ONLY, "Intl"],
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES.map((property) => ({ property, message: "Hermes may lack it." })),
      ],
    },
  },
  {
    files: ["tests/**", "e2e/**", "bench/**", "*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
