/** Tells the keeper what is under way, and how much of that step is done. */
export type Report = (step: string, fraction: number) => void;

const CHUNK = 500;
const LONGEST_HOLD_MS = 50;

/** Maps a long list, and pauses often enough for the screen to draw. */
export async function mapInChunks<From, To>(
  items: readonly From[],
  convert: (item: From, at: number) => To,
  onProgress: (fraction: number) => void,
): Promise<To[]> {
  const converted: To[] = [];
  let resumed = performance.now();
  for (let done = 0; done < items.length; done += CHUNK) {
    if (performance.now() - resumed > LONGEST_HOLD_MS) {
      onProgress(done / items.length);
      await new Promise((resolve) => setTimeout(resolve));
      resumed = performance.now();
    }
    items.slice(done, done + CHUNK).forEach((item, at) => converted.push(convert(item, done + at)));
  }
  return converted;
}
