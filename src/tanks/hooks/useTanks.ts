import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";
import type { Tank } from "@/tanks/tank";
import { type TankSummary, findTank, listTankSummaries } from "@/tanks/tankStore";

export function useTanks(): LogQuery<TankSummary[]> {
  return useLogQuery(["tanks"], listTankSummaries);
}

export function useTank(id: string): LogQuery<Tank> {
  return useLogQuery(["tank", id], (sql) => findTank(sql, id));
}
