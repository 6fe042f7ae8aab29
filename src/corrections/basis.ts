import type { Bottle } from "@/bottles/bottle";
import { listBottlesOfKit } from "@/bottles/bottleStore";
import { type Correction, listCorrections } from "@/kits/history";
import type { Kit } from "@/kits/kit";
import { type Kits, listKits } from "@/kits/kitStore";
import { type Series, readSeries } from "@/series/series";
import type { Sql } from "@/storage/logbook";
import type { Tank } from "@/tanks/tank";
import { listTanks } from "@/tanks/tankStore";

/** Everything that a correction of one kit could touch, read once at one edition of the log. */
export type Basis = {
  edition: number;
  kit: Kit;
  kits: Kits;
  bottles: Bottle[];
  history: Correction[];
  /** Each tank's whole series for the kit's parameter, with the other kits' readings. */
  tanks: { tank: Tank; series: Series }[];
};

export async function readBasis(sql: Sql, kitId: string): Promise<Basis | undefined> {
  const kits = await listKits(sql);
  const kit = kits.get(kitId);
  if (!kit) return undefined;
  const tanks: Basis["tanks"] = [];
  for (const tank of await listTanks(sql)) {
    tanks.push({
      tank,
      series: await readSeries(sql, kits, { tankId: tank.id, parameter: kit.parameter }),
    });
  }
  const bottles = await listBottlesOfKit(sql, kitId);
  return { edition: sql.edition(), kit, kits, bottles, history: await listCorrections(sql), tanks };
}
