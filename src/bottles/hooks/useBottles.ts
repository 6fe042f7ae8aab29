import type { Bottle, Reagent } from "@/bottles/bottle";
import {
  findPredecessor,
  findReagent,
  hasReadings,
  listActiveBottles,
  listRetiredBottles,
  withKits,
} from "@/bottles/bottleStore";
import { listKits } from "@/kits/kitStore";
import { PARAMETERS } from "@/measures/parameters";
import { type LogQuery, useLogQuery } from "@/storage/useLogQuery";

export type ShelfContents = { active: Reagent[]; retired: Reagent[]; moreRetired: boolean };

function inRoundOrder(a: Reagent, b: Reagent): number {
  const place = ({ kit }: Reagent): number => PARAMETERS.indexOf(kit.parameter);
  return place(a) - place(b) || a.bottle.openedOn.localeCompare(b.bottle.openedOn);
}

export function useShelf(retiredShown: number): LogQuery<ShelfContents> {
  return useLogQuery(
    ["shelf", retiredShown],
    async (sql) => {
      const kits = await listKits(sql);
      const retired = await listRetiredBottles(sql, retiredShown + 1);
      return {
        active: withKits(await listActiveBottles(sql), kits).sort(inRoundOrder),
        retired: withKits(retired.slice(0, retiredShown), kits),
        moreRetired: retired.length > retiredShown,
      };
    },
    { keepShowing: true },
  );
}

export function useReagent(id: string): LogQuery<Reagent & { hasReadings: boolean }> {
  return useLogQuery(["bottle", id], async (sql) => {
    const reagent = await findReagent(sql, id);
    return reagent && { ...reagent, hasReadings: await hasReadings(sql, id) };
  });
}

export function usePredecessor(kitId: string | undefined, named?: string): LogQuery<Bottle> {
  return useLogQuery(["predecessor", kitId, named], async (sql) =>
    kitId === undefined ? undefined : findPredecessor(sql, kitId, named),
  );
}
