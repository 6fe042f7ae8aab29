import { Directory, File, Paths } from "expo-file-system";

// The iOS container path changes between launches, so readings store a bare name.
function photoFile(name: string): File {
  return new File(Paths.document, "photos", name);
}

export async function writePhoto(name: string, bytes: Uint8Array): Promise<void> {
  new Directory(Paths.document, "photos").create({ idempotent: true });
  // A kill mid-write must not leave half a photo under its real name.
  const draft = new File(Paths.document, "incoming-photo");
  try {
    draft.write(bytes);
    await draft.move(photoFile(name));
  } catch (error) {
    await discardTemporary(draft.uri);
    throw error;
  }
}

export function readPhoto(name: string): Promise<Uint8Array> {
  return photoFile(name).bytes();
}

/** In bytes, or null when the file is missing. */
export async function photoSize(name: string): Promise<number | null> {
  const file = photoFile(name);
  return file.exists ? file.size : null;
}

export async function photoAddress(name: string): Promise<string | null> {
  const file = photoFile(name);
  return file.exists ? file.uri : null;
}

export async function removePhoto(name: string): Promise<void> {
  await discardTemporary(photoFile(name).uri);
}

export function readTemporary(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export async function discardTemporary(uri: string): Promise<void> {
  // A content:// address is the keeper's own file, not the app's copy.
  if (!uri.startsWith("file:")) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
