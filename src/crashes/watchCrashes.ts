import { recordCrash } from "@/crashes/crashQueue";

/** Records errors that nothing caught. Returns the way to stop. */
export function watchCrashes(): () => void {
  const previous = ErrorUtils.getGlobalHandler();
  // The usual handler ends the process on a fatal error, so it waits for the write.
  ErrorUtils.setGlobalHandler(
    (error, fatal) => void recordCrash(error).then(() => previous(error, fatal)),
  );
  return () => ErrorUtils.setGlobalHandler(previous);
}
