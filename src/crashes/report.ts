import { z } from "zod";

const MOST_FRAMES = 20;

export const crashReportSchema = z.object({
  installId: z.string(),
  at: z.string(),
  appVersion: z.string(),
  platform: z.string(),
  kind: z.string(),
  frames: z.array(z.string()),
});

export type CrashReport = z.output<typeof crashReportSchema>;

/** "at save (https://…/entry.js:1:2)" in V8 and Hermes, "save@https://…/entry.js:1:2" elsewhere. */
const FRAME = /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) \()?|([\w$.<>]*)@).*:(\d+:\d+)\)?$/;

/**
 * The type of an error and where in the code it happened. The message is left out, because it can quote
 * a tank's name, a note or a lot.
 */
export function outlineError(error: unknown): Pick<CrashReport, "kind" | "frames"> {
  if (!(error instanceof Error)) return { kind: "NonError", frames: [] };
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  const frames = lines.flatMap((line) => {
    const [, named, other, place] = FRAME.exec(line) ?? [];
    return place ? `${named || other || "anonymous"}:${place}` : [];
  });
  return {
    kind: /^[A-Za-z]*Error$/.test(error.name) ? error.name : "Error",
    frames: frames.slice(0, MOST_FRAMES),
  };
}
