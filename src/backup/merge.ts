import { later, mergeBottle, mergeKit } from "@/backup/conflicts";
import type { Backup, FileReading, RecordKind, Records } from "@/backup/format";
import { quoted } from "@/backup/parseBackup";
import type { Bottle } from "@/bottles/bottle";
import { deriveValue, sameConversion } from "@/kits/conversion";
import { type Kit, sameMeasure } from "@/kits/kit";
import type { Reading } from "@/readings/reading";
import { Refusal } from "@/storage/failures";
import { byId } from "@/storage/records";
import { rollup } from "d3-array";

/** What an import would do. */
export type Merge = {
  /** The records to write: those that are new, or differ from the local one. */
  writes: Records;
  added: Record<RecordKind, number>;
  /** Local readings whose conversion changes. */
  rederived: number;
  /** The names of the photos that the merged readings have. */
  photoNames: Set<string>;
};

type Table<Row> = { local: Map<string, Row>; merged: Map<string, Row> };

function mergeTable<Row extends { id: string }>(
  localRows: Row[],
  incomingRows: Row[],
  resolve: (local: Row, incoming: Row) => Row,
): Table<Row> {
  const local = byId(localRows);
  const merged = new Map(local);
  for (const incoming of incomingRows) {
    const own = local.get(incoming.id);
    merged.set(incoming.id, own ? resolve(own, incoming) : incoming);
  }
  return { local, merged };
}

function changedRows<Row extends { id: string }>({ local, merged }: Table<Row>): Row[] {
  const differs = (own: Row, row: Row): boolean =>
    (Object.keys(own) as (keyof Row)[]).some(
      (key) => JSON.stringify(own[key]) !== JSON.stringify(row[key]),
    );
  return [...merged.values()].filter((row) => {
    const own = local.get(row.id);
    return !own || (own !== row && differs(own, row));
  });
}

function follow<Row>(
  table: Table<Row>,
  id: string,
  noun: string,
  from: string,
  fromId: string,
): Row {
  const row = table.merged.get(id);
  if (row) return row;
  throw new Refusal(
    `In the file, ${from} ${quoted(fromId)} refers to ${noun} ${quoted(id)}, which is missing.`,
  );
}

/** Parameter, unit and count kind are locked once a kit has a bottle, on either side. */
function checkBottles(
  kits: Table<Kit>,
  bottles: Table<Bottle>,
  local: Records,
  file: Backup,
): void {
  for (const side of [local, file]) {
    const ownKits = byId(side.kitTypes);
    for (const { id, kitTypeId, carriedFromBottleId } of side.bottles) {
      const merged = follow(kits, kitTypeId, "kit", "bottle", id);
      if (carriedFromBottleId !== null)
        follow(bottles, carriedFromBottleId, "bottle", "bottle", id);
      const own = ownKits.get(kitTypeId) ?? merged;
      const now = follow(kits, bottles.merged.get(id)?.kitTypeId ?? kitTypeId, "kit", "bottle", id);
      if (
        !sameMeasure(own, merged) ||
        now.parameter !== own.parameter ||
        now.countKind !== own.countKind
      ) {
        throw new Refusal(
          `The file and your log disagree on the parameter, unit or count kind of ${quoted(own.name)}, which has a bottle.`,
        );
      }
    }
  }
}

function checkReading({ id, parameter, rawCount }: Reading, kit: Kit): void {
  if (parameter !== kit.parameter) {
    throw new Refusal(
      `Reading ${quoted(id)} is of ${parameter}, but its bottle's kit measures ${kit.parameter}.`,
    );
  }
  if (kit.colourSteps && Number.isNaN(deriveValue(kit, rawCount))) {
    throw new Refusal(
      `Reading ${quoted(id)} has colour step ${rawCount}, which is not on the card of ${quoted(kit.name)}.`,
    );
  }
}

/** Merges by id and checks every reference. `local.kitTypes` includes the reference kits. */
export function planMerge(local: Records, file: Backup): Merge {
  const corrections = mergeTable(local.corrections, file.corrections, (own) => own);
  const history = [...corrections.merged.values()];
  const tanks = mergeTable(local.tanks, file.tanks, later);
  const kitTypes = mergeTable(local.kitTypes, file.kitTypes, (own, incoming) =>
    mergeKit(own, incoming, history),
  );
  const bottles = mergeTable(local.bottles, file.bottles, (own, incoming) =>
    mergeBottle(own, incoming, history),
  );
  checkBottles(kitTypes, bottles, local, file);

  const kitOf = ({ id, bottleId }: Pick<Reading, "id" | "bottleId">): Kit =>
    follow(
      kitTypes,
      follow(bottles, bottleId, "bottle", "reading", id).kitTypeId,
      "kit",
      "reading",
      id,
    );

  const stored = (reading: FileReading): Reading => {
    follow(tanks, reading.tankId, "tank", "reading", reading.id);
    const { unit } = follow(kitTypes, reading.kitTypeId, "kit", "reading", reading.id);
    kitOf(reading);
    return { ...reading, unitSnapshot: reading.unitSnapshot ?? unit };
  };
  const readings = mergeTable(local.readings, file.readings.map(stored), (own, incoming) =>
    later(own, incoming) === own
      ? own
      : { ...incoming, photoPath: own.photoPath ?? incoming.photoPath },
  );

  const photoNames = new Set<string>();
  for (const reading of readings.merged.values()) {
    checkReading(reading, kitOf(reading));
    if (reading.photoPath !== null) photoNames.add(reading.photoPath);
  }
  const storedCounts = rollup(
    readings.merged.values(),
    (group) => group.length,
    ({ bottleId }) => bottleId,
  );
  for (const [id, bottle] of bottles.merged) {
    const count = storedCounts.get(id) ?? 0;
    if (count > bottle.testsUsed) bottles.merged.set(id, { ...bottle, testsUsed: count });
  }

  const converted = new Set(
    local.bottles
      .filter(({ id, kitTypeId }) => {
        const [then, now] = [kitTypes.local.get(kitTypeId), kitOf({ id, bottleId: id })];
        return then && !(sameConversion(then, now) && then.unit === now.unit);
      })
      .map(({ id }) => id),
  );
  const growth = ({ local: before, merged }: Table<unknown>): number => merged.size - before.size;
  return {
    writes: {
      tanks: changedRows(tanks),
      kitTypes: changedRows(kitTypes),
      bottles: changedRows(bottles),
      readings: changedRows(readings),
      corrections: changedRows(corrections),
    },
    added: {
      tanks: growth(tanks),
      kitTypes: growth(kitTypes),
      bottles: growth(bottles),
      readings: growth(readings),
      corrections: growth(corrections),
    },
    rederived: local.readings.filter(({ bottleId }) => converted.has(bottleId)).length,
    photoNames,
  };
}
