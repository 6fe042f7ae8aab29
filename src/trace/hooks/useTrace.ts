import { type ReadingInFull, findReadingInFull } from "@/readings/readingStore";
import { useLotWindow } from "@/settings/usePreferences";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";
import { type Evidence, gatherEvidence } from "@/trace/evidence";

export type Traced = { found: ReadingInFull; evidence: Evidence };

export function useTrace(readingId: string): LogQuery<Traced> {
  const windowN = useLotWindow();
  return useLogQuery(["trace", readingId, windowN], async (sql) => {
    const found = await findReadingInFull(sql, readingId);
    return found && { found, evidence: await gatherEvidence(sql, found, windowN) };
  });
}
