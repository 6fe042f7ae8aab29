import { MIGRATIONS } from "@/storage/migrations";
import Sqlite from "better-sqlite3";
import { spawnSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { bundleForNode } from "../support/bundleForNode";

const root = mkdtempSync(join(tmpdir(), "reef-killed-"));
const script = join(root, "child.js");

beforeAll(() => bundleForNode("tests/storage/killed.child.ts", script));
afterAll(() => rmSync(root, { recursive: true }));

/** The version 1 log, or for an import of its backup an empty one. */
function folderFor(write) {
  const folder = mkdtempSync(join(root, write));
  cpSync("tests/fixtures/version-1", folder, { recursive: true });
  if (write === "import") {
    for (const name of ["photos", "log.db"]) rmSync(join(folder, name), { recursive: true });
    new Sqlite(join(folder, "log.db")).exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1`).close();
  }
  return folder;
}

function child(cwd, ...args) {
  const { stdout, stderr, signal } = spawnSync(process.execPath, [script, ...args], {
    cwd,
    encoding: "utf8",
  });
  expect(stderr).toBe("");
  return { printed: stdout, killed: signal === "SIGKILL" };
}

test.each(["save", "delete", "correction", "import", "migration"])(
  "%s: killed at any step, the next launch finds the log as before or as after",
  (write) => {
    const before = child(folderFor(write)).printed;
    const found = [];
    let journals = 0;
    for (let killed = true; killed;) {
      const folder = folderFor(write);
      ({ killed } = child(folder, write, found.length));
      if (existsSync(join(folder, "log.db-journal"))) journals++;
      found.push(child(folder).printed);
    }
    const after = found.at(-1);
    expect(JSON.parse(after).health).toMatchObject([{ integrity_check: "ok" }]);
    const states = found.map((state) =>
      state === before ? "before" : state === after ? "after" : "torn",
    );
    expect(states.join(" ")).toMatch(/^(before ){3,}(after ?)+$/);
    expect(journals).toBeGreaterThan(0);
  },
);
