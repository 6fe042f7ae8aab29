/** An error whose message is written for the keeper. */
export class Refusal extends Error {}

const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) {
    return "Storage is full, so nothing was saved. Free some space and try again.";
  }
  const detail = error instanceof Error ? error.message : String(error);
  return `That did not work, and your log is unchanged. (${detail})`;
}

/** For a record that was on screen and is no longer stored. */
export function stillThere<Found>(record: Found | undefined, name: string): Found {
  if (record === undefined) throw new Refusal(`That ${name} is no longer in your log.`);
  return record;
}
