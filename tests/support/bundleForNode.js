const { build } = require("esbuild");
const { resolve } = require("node:path");

const STAND_INS = [
  [/^expo-sqlite$/, "node_modules/expo-sqlite/build/SQLiteDatabase.js"],
  [/^\.\/ExpoSQLite$/, "tests/support/nativeSqlite.ts"],
  [/^(react-native|expo-.*|@react-native.*)$|DevToolsClient$/, "tests/support/nodeStandIns.ts"],
];

/** Bundles a script that uses the app's logic and stores, to run in a Node process of its own. */
function bundleForNode(entry, outfile) {
  const setup = ({ onResolve }) => {
    for (const [filter, path] of STAND_INS) onResolve({ filter }, () => ({ path: resolve(path) }));
    onResolve({ filter: /^better-sqlite3$/ }, () => ({
      path: resolve("node_modules/better-sqlite3"),
      external: true,
    }));
  };
  return build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    define: { __DEV__: "false" },
    plugins: [{ name: "stand-ins", setup }],
  });
}

module.exports = { bundleForNode };
