import { useLogbook } from "@/storage/LogbookProvider";
import type { Sql } from "@/storage/logbook";
import { type UseQueryResult, keepPreviousData, useQuery } from "@tanstack/react-query";

export type LogQuery<Data> = UseQueryResult<Data | null>;

type Options = {
  /** Show the last result while the one for a new key loads. */
  keepShowing?: boolean;
  /** Do not reload after a write. For a costly read that checks its own staleness. */
  held?: boolean;
};

/**
 * Reads the log, and again after each write. Nothing stays cached once its screen has closed, so no
 * screen opens on old values. A record that does not exist comes back as null.
 */
export function useLogQuery<Data>(
  key: readonly unknown[],
  read: (sql: Sql) => Promise<Data | undefined>,
  { keepShowing, held }: Options = {},
): LogQuery<Data> {
  const log = useLogbook();
  return useQuery({
    queryKey: [held ? "held" : "log", ...key],
    queryFn: async () => (await log.read(read)) ?? null,
    staleTime: Infinity,
    placeholderData: keepShowing ? keepPreviousData : undefined,
  });
}
