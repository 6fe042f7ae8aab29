/** Asks the browser not to clear the log when the disk runs low. */
export function askToKeepStorage(): void {
  navigator.storage.persist().catch(() => undefined);
}
