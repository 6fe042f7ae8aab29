import { commitImport, previewImport } from "@/backup/importBackup";
import { exportLog } from "@/backup/exportLog";
import { readRecords } from "@/backup/recordStore";
import { openLogbook } from "@/storage/openLogbook";
import sample from "../fixtures/two-tanks.json";

const quiet = () => {};

/** A reading that can be saved in the sample log. */
export const entry = {
  tankId: "frag",
  bottleId: "half-drop-kh-2",
  rawCount: 16,
  note: null,
  moment: null,
};

export const emptyLog = () => openLogbook(":memory:");
export const recordsOf = (log) => log.read((sql) => readRecords(sql, quiet));

export async function importInto(log, content) {
  const text = typeof content === "string" ? content : null;
  const bytes = ArrayBuffer.isView(content)
    ? content
    : Buffer.from(text ?? JSON.stringify(content));
  const file = { size: bytes.byteLength, load: async () => new Uint8Array(bytes as any) };
  const pending = await previewImport(log, file, quiet);
  await commitImport(log, pending, quiet);
  return pending;
}

export async function sampleLog() {
  const log = await emptyLog();
  await importInto(log, sample);
  return log;
}

export async function exportsOf(log, kind, partBytes?) {
  const contents = [];
  await exportLog(log, kind, async ({ content }) => void contents.push(content), quiet, partBytes);
  return contents;
}
