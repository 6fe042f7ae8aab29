import type { ExportFile } from "@/backup/exportLog";
import { ask } from "@/ui/ask";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

export type Destination = {
  put(file: ExportFile): Promise<void>;
  /** What can truthfully be said afterwards. The share sheet does not tell whether it was cancelled. */
  outcome: "Saved" | "Download started" | null;
};

const FOLDER = "Save to a folder";

/** `createFile` never replaces a file: iOS refuses a name in use, and Android numbers it. */
async function saveIn(folder: Directory, { name, mimeType, content }: ExportFile): Promise<void> {
  const file = folder.createFile(name, mimeType);
  try {
    file.write(content);
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function share({ name, mimeType, content }: ExportFile): Promise<void> {
  const copy = new File(Paths.cache, name);
  try {
    copy.write(content);
    await shareAsync(copy.uri, { mimeType });
  } finally {
    if (copy.exists) copy.delete();
  }
}

/** Null when the keeper cancels. */
export async function chooseDestination(): Promise<Destination | null> {
  // On Android an app may read a shared file after the sheet has closed, when the copy would be gone.
  if (Platform.OS === "ios") {
    const answer = await ask({
      title: "Export",
      message: "Where should it go?",
      answers: [FOLDER, "Share"],
    });
    if (answer !== FOLDER) return answer === null ? null : { put: share, outcome: null };
  }
  try {
    const folder = await Directory.pickDirectoryAsync();
    return { put: (file) => saveIn(folder, file), outcome: "Saved" };
  } catch (error) {
    if (/cancel/i.test(String(error))) return null;
    throw error;
  }
}
