import { recordCrash } from "@/crashes/crashQueue";

export function watchCrashes(): () => void {
  const record = (event: ErrorEvent): void => void recordCrash(event.error);
  window.addEventListener("error", record);
  return () => window.removeEventListener("error", record);
}
