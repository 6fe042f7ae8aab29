import type { Kit } from "@/kits/kit";
import { type Kits, isKitInUse, listKits } from "@/kits/kitStore";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";

export function useKits(): LogQuery<Kits> {
  return useLogQuery(["kits"], listKits);
}

export function useKit(id: string): LogQuery<{ kit: Kit; inUse: boolean }> {
  return useLogQuery(["kit", id], async (sql) => {
    const kit = (await listKits(sql)).get(id);
    return kit && { kit, inUse: await isKitInUse(sql, id) };
  });
}
