import type { Destination } from "@/backup/destination";
import type { ExportFile } from "@/backup/exportLog";

const DOWNLOAD_GRACE_MS = 60_000;

async function download({ name, mimeType, content }: ExportFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function chooseDestination(): Promise<Destination | null> {
  return { put: download, outcome: "Download started" };
}
