import type { Bottle, Reagent } from "@/bottles/bottle";
import { retireBottle } from "@/bottles/bottleStore";
import type { LogAction } from "@/storage/useLogAction";
import { ask } from "@/ui/ask";
import { router } from "expo-router";

export function openNextLot({ id, kitTypeId }: Bottle): void {
  router.push({ pathname: "/bottles/new", params: { kit: kitTypeId, after: id } });
}

async function offerNextLot({ bottle, kit }: Reagent): Promise<void> {
  const answer = await ask({
    title: `Lot ${bottle.lot} is retired`,
    message: `Have you opened another bottle of ${kit.name}?`,
    answers: ["Add next lot"],
    decline: "Not now",
  });
  if (answer) openNextLot(bottle);
}

export async function askToRetire(reagent: Reagent, run: LogAction["run"]): Promise<void> {
  const answer = await ask({
    title: `Retire lot ${reagent.bottle.lot}?`,
    message:
      "Its readings stay in your history, but it can't be chosen for new ones.\n\nTesting old and new side by side first is the surest check of a new lot.",
    answers: ["Retire"],
  });
  if (!answer) return;
  await run(
    (log) => retireBottle(log, reagent.bottle.id),
    () => void offerNextLot(reagent),
  );
}
