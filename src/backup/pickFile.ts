import type { PickedFile } from "@/backup/unpack";
import { discardTemporary, readTemporary } from "@/photos/photoFiles";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

/** Lets the keeper choose a file, and gives it to `read`. Null when they cancel. */
export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Any type, because providers label JSON in many ways. Uncopied, so that a huge file is refused at once.
  const picked = (await getDocumentAsync({ copyToCacheDirectory: false, base64: false }))
    .assets?.[0];
  if (!picked) return null;
  try {
    return await read({ size: picked.size, load: () => readTemporary(picked.uri) });
  } finally {
    // iOS always hands over a copy. Android hands over the keeper's own file.
    if (Platform.OS !== "android") await discardTemporary(picked.uri).catch(() => undefined);
  }
}
