/** Tells the keeper what is under way, and how much of that step is done. */
export type Report = (step: string, fraction: number) => void;

const CHUNK = 5000;

/** Maps a long list in chunks, and lets the screen draw between them. */
export async function mapInChunks<From, To>(
  items: readonly From[],
  convert: (item: From, at: number) => To,
  onProgress: (fraction: number) => void,
): Promise<To[]> {
  const converted: To[] = [];
  for (let done = 0; done < items.length; done += CHUNK) {
    if (done > 0) {
      onProgress(done / items.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    items.slice(done, done + CHUNK).forEach((item, at) => converted.push(convert(item, done + at)));
  }
  return converted;
}
