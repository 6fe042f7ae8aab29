import { applyCorrection } from "@/corrections/applyCorrection";
import { readBasis } from "@/corrections/basis";
import { proposeConversion, proposeMove } from "@/corrections/proposal";
import { scopeOf } from "@/corrections/scope";
import assert from "node:assert";

export async function propose(log, kitId, change, bottles: any = "all") {
  const basis = await log.read((sql) => readBasis(sql, kitId));
  if (typeof change === "string")
    return proposeMove(scopeOf(basis, bottles, 3, basis.kits.get(change)));
  return proposeConversion(scopeOf(basis, bottles, 3), { ...basis.kit, ...change });
}

/** `change` is new figures, or the id of the kit to move the bottles to. */
export async function correct(log, kitId, change, bottles: any = "all") {
  const { proposal } = await propose(log, kitId, change, bottles);
  if (proposal) assert.equal(await applyCorrection(log, proposal, null), "applied");
  return proposal;
}
