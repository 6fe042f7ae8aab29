import { explainFailure } from "@/storage/failures";
import { reloadScreens, useLogbook } from "@/storage/LogbookProvider";
import type { Logbook } from "@/storage/logbook";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";

export type LogAction = {
  /** Does the task, reloads every open screen, then calls `done`. Ignored while one is running. */
  run<Result>(
    task: (log: Logbook) => Promise<Result>,
    done?: (result: Result) => void,
  ): Promise<void>;
  failure: string | null;
};

export function useLogAction(): LogAction {
  const log = useLogbook();
  const client = useQueryClient();
  // Not state: a double tap arrives before the next render.
  const running = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  const run: LogAction["run"] = async (task, done) => {
    if (running.current) return;
    running.current = true;
    if (failure !== null) setFailure(null);
    try {
      const result = await task(log);
      await reloadScreens(client);
      done?.(result);
    } catch (error) {
      setFailure(explainFailure(error));
    } finally {
      running.current = false;
    }
  };
  return { run, failure };
}
