import { discardTemporary, readTemporary } from "@/photos/photoFiles";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const LONG_EDGE = 1600;

/** A photo that lives in memory until its reading is saved, so an abandoned form leaves no file. */
export type DraftPhoto = { bytes: Uint8Array; preview: string };

/** Re-encodes a camera or gallery file upright and without its metadata, then deletes that file. */
export async function preparePhoto(uri: string): Promise<DraftPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured once upright: a camera's own width and height can be swapped.
    const upright = await context.renderAsync();
    let image = upright;
    const { width, height } = image;
    const scale = LONG_EDGE / Math.max(width, height);
    if (scale < 1) {
      const fit = (edge: number): number => Math.max(Math.round(edge * scale), 1);
      image = await context.resize({ width: fit(width), height: fit(height) }).renderAsync();
    }
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true })
      .finally(() => new Set([upright, image]).forEach((each) => each.release()));
    const bytes = await readTemporary(saved.uri).finally(() => discardTemporary(saved.uri));
    return { bytes, preview: `data:image/jpeg;base64,${saved.base64}` };
  } finally {
    context.release();
    // A copy that cannot be deleted is the system's to clear, and no reason to lose the photo.
    await discardTemporary(uri).catch(() => undefined);
  }
}
