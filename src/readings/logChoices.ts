import type { Reagent } from "@/bottles/bottle";
import { listActiveBottles, withKits } from "@/bottles/bottleStore";
import { listKits } from "@/kits/kitStore";
import { PARAMETERS, type Parameter } from "@/measures/parameters";
import type { Sql } from "@/storage/logbook";
import { type TankSummary, listTankSummaries } from "@/tanks/tankStore";
import { greatest } from "d3-array";

type LastCount = { tankId: string; kitId: string; rawCount: number | null };

/** All that the Log screen offers, so that moving through a round needs no further read. */
export type LogChoices = { tanks: TankSummary[]; reagents: Reagent[]; lastCounts: LastCount[] };

/** What a link or the keeper has asked for. `besides` is a bottle to pass over, for a retest. */
export type LogWish = { tank?: string; parameter?: Parameter; bottle?: string; besides?: string };

export type LogSetup = {
  tank: TankSummary;
  parameter: Parameter;
  /** The next parameter of the round, unless this is its last. */
  next: Parameter | undefined;
  /** The active bottles for the parameter. */
  reagents: Reagent[];
  reagent: Reagent | undefined;
  lastCount: number | null;
};

export async function readLogChoices(sql: Sql): Promise<LogChoices> {
  const reagents = withKits(await listActiveBottles(sql), await listKits(sql));
  const kits = Object.fromEntries(reagents.map(({ kit }) => [kit.id, kit.parameter]));
  const lastCounts = await sql.all<LastCount>(
    `SELECT tanks.id AS tankId, kit.key AS kitId,
            (SELECT rawCount FROM readings CROSS JOIN bottles ON bottles.id = bottleId
             WHERE tankId = tanks.id AND parameter = kit.value AND kitTypeId = kit.key
             ORDER BY takenAt DESC, readings.id DESC LIMIT 1) AS rawCount
     FROM tanks, json_each(?) AS kit`,
    [JSON.stringify(kits)],
  );
  return { tanks: await listTankSummaries(sql), reagents, lastCounts };
}

/** The parameters that have an active bottle, in the order of a round. */
export function roundOf({ reagents }: LogChoices): Parameter[] {
  return PARAMETERS.filter((parameter) => reagents.some(({ kit }) => kit.parameter === parameter));
}

/** Fills what was not asked for with what was used last. Null until there is a tank. */
export function setUpLog(choices: LogChoices, wish: LogWish): LogSetup | null {
  const tank =
    choices.tanks.find(({ id }) => id === wish.tank) ??
    greatest(choices.tanks, ({ lastReading }) => lastReading?.takenAt ?? -Infinity);
  if (!tank) return null;

  const round = roundOf(choices);
  const parameter = wish.parameter ?? round[0] ?? PARAMETERS[0];
  const next = round[round.indexOf(parameter) + 1];
  const reagents = choices.reagents.filter(({ kit }) => kit.parameter === parameter);
  const reagent =
    reagents.find(({ bottle }) => bottle.id === wish.bottle) ??
    reagents.find(({ bottle }) => bottle.id !== wish.besides);
  const last = choices.lastCounts.find(
    ({ tankId, kitId }) => tankId === tank.id && kitId === reagent?.kit.id,
  );
  return { tank, parameter, next, reagents, reagent, lastCount: last?.rawCount ?? null };
}
