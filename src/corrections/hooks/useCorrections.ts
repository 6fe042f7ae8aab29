import { listBottlesById } from "@/bottles/bottleStore";
import { type Basis, readBasis } from "@/corrections/basis";
import { type Correction, listCorrections } from "@/kits/history";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";

// A basis is held: applying it closes the screen, and a stale one is caught when it is applied.

export function useKitBasis(kitId: string): LogQuery<Basis> {
  return useLogQuery(["basis", kitId], (sql) => readBasis(sql, kitId), { held: true });
}

export function useBottleBasis(bottleId: string): LogQuery<Basis> {
  return useLogQuery(
    ["bottleBasis", bottleId],
    async (sql) => {
      const [bottle] = await listBottlesById(sql, [bottleId]);
      return bottle && readBasis(sql, bottle.kitTypeId);
    },
    { held: true },
  );
}

export function useKitHistory(kitId: string): LogQuery<Correction[]> {
  return useLogQuery(["history", kitId], async (sql) =>
    (await listCorrections(sql)).filter(({ before, after }) =>
      [before.id, after.id].includes(kitId),
    ),
  );
}
