// The acceptance checks, written once. Jest and Playwright each supply the keeper who works the screens.
import sample from "../fixtures/two-tanks.json";

const day = (ago) => new Date(Date.now() - ago * 864e5).toLocaleDateString("sv");
const STAMP = "2026-01-01T00:00:00Z";

async function addTank(keeper) {
  await keeper.tap("Add your first tank");
  await keeper.type("Name", "Reef");
  await keeper.tap("Save");
  await keeper.see("No readings yet");
}

async function fillBottle(keeper, kit, lot, opened = day(9), expiry = "03/2099") {
  if (kit) await keeper.go(`/bottles/new?kit=${kit}`);
  await keeper.type("Lot", lot);
  await keeper.type("Open date", opened);
  await keeper.type("Expiry date", expiry);
  await keeper.tap("Save");
  if (expiry >= opened || expiry.includes("/")) await keeper.gone("Tests estimated");
}

async function logCounts(keeper, ...counts) {
  await keeper.go("/log");
  for (const count of counts) {
    await keeper.type("Count", count);
    await keeper.see(/ = /);
    await keeper.tap("Save");
    await keeper.see(/^Count: /);
  }
}

async function importLog(keeper, log = sample) {
  await keeper.go("/settings");
  await keeper.importFile(JSON.stringify(log));
  await keeper.tap("Merge");
  await keeper.see("Import complete");
}

/** Imports one tank, bottles as [kit, testsUsed], and readings as [bottle index, days ago, count]. */
async function seed(keeper, bottleRows, readingRows = []) {
  const kitTypes = [{ ...sample.kitTypes[0], id: "mine", name: "Mine" }];
  const bottles = bottleRows.map(([kitTypeId, testsUsed = 0], at) => ({
    id: `b${at}`,
    kitTypeId,
    lot: `L${at}`,
    openedOn: day(30),
    expiresOn: "2099-01-01",
    testsEstimated: 50,
    testsUsed,
    updatedAt: STAMP,
  }));
  const readings = readingRows.map(([bottle, ago, rawCount], at) => ({
    id: `r${at}`,
    tankId: "t",
    bottleId: `b${bottle}`,
    kitTypeId: bottles[bottle].kitTypeId,
    parameter: "alkalinity",
    rawCount,
    factorSnapshot: 0.5,
    offsetSnapshot: 0,
    kitRevision: 1,
    takenAt: new Date(Date.now() - ago * 864e5).toISOString(),
    utcOffsetMinutes: 0,
    updatedAt: STAMP,
  }));
  const tanks = [{ id: "t", name: "Reef", createdAt: STAMP, updatedAt: STAMP }];
  await importLog(keeper, { schemaVersion: 1, tanks, kitTypes, bottles, readings });
}

async function retireAndFollow(keeper) {
  await keeper.go("/bottles/b0");
  await keeper.tap("Retire");
  await keeper.answer("Retire");
  await keeper.answer("Add next lot");
}

async function openLatest(keeper, value, moment) {
  await keeper.go("/");
  await keeper.tap(/^Reef/);
  await keeper.tap(/^Alkalinity/);
  await keeper.tap(value);
  await keeper.see("Trace");
  await keeper.see(moment);
}

const FIVE = [5, 4, 3, 2, 1].map((ago) => [0, ago, 16]);

export const CHECKS = {
  async "check 1: a fresh install logs 8 drops"(keeper) {
    await addTank(keeper);
    await fillBottle(keeper, "api-kh", "A");
    await logCounts(keeper, "8");
    await keeper.go("/shelf");
    await keeper.see(/^1\/50 used/);
    await keeper.go("/");
    await keeper.tap(/Reef/);
    await keeper.see("8.0 dKH");
  },
  async "check 2: a factor is corrected, then restored"(keeper) {
    await seed(keeper, [["mine"]], FIVE);
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("8.0 dKH");
    await keeper.go("/kits/mine/correct");
    await keeper.type("Factor", "0.6");
    await keeper.see("5 readings will be re-derived");
    await keeper.tap("Re-derive");
    await keeper.see("5 readings re-derived");
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("9.6 dKH");
    await keeper.see("re-derived (factor was 0.5)");
    await keeper.go("/readings/r0");
    await keeper.see("16 × 0.6 = 9.6 dKH; logged as 8.0");
    await keeper.go("/kits/mine");
    await keeper.tap("Restore count × 0.5");
    await keeper.tap("Re-derive");
    await keeper.see("factor 0.6 → 0.5");
    await keeper.see("Restore count × 0.6");
  },
  async "a reference kit is corrected from a standard, after a slip is called out"(keeper) {
    await seed(keeper, [["api-kh"]], FIVE);
    await keeper.go("/kits/api-kh/correct");
    await keeper.type("Factor", "6");
    await keeper.see("A change of more than 25%");
    await keeper.tap("Use a reference solution");
    await keeper.type("Known value (dKH)", "7");
    await keeper.type("Count (drops)", "14");
    await keeper.tap(/^Scale/);
    await keeper.holds("Factor", "0.5");
    await keeper.tap("Re-derive");
    await keeper.see("5 readings re-derived");
    await keeper.go("/readings/r0");
    await keeper.see("API KH (corrected)");
    await keeper.see("8.0 dKH");
  },
  async "one bottle is corrected alone, and another moves to the right kit"(keeper) {
    await seed(keeper, [["mine"], ["mine"]], [...FIVE, [1, 0.5, 16]]);
    await keeper.go("/kits/mine/correct?bottle=b1");
    await keeper.type("Offset", "1");
    await keeper.pick("Only some");
    await keeper.tap("Re-derive");
    await keeper.see("1 reading re-derived");
    await keeper.go("/readings/r5");
    await keeper.see("re-derived (offset was 0)");
    await keeper.go("/bottles/b0/move");
    await keeper.tap(/^Salifert KH/);
    await keeper.see(/has no meaning for Salifert/);
    await keeper.tap("Choose another kit");
    await keeper.tap(/^API KH/);
    await keeper.tap("Re-derive");
    await keeper.see("5 readings re-derived");
    await keeper.go("/readings/r0");
    await keeper.see("16.0 dKH");
  },
  async "a chart that was read ahead shows a correction made since"(keeper) {
    await seed(keeper, [["mine"]], FIVE);
    await keeper.go("/tanks/t");
    await keeper.see("8.0 dKH");
    await keeper.go("/kits/mine/correct");
    await keeper.type("Factor", "0.6");
    await keeper.tap("Re-derive");
    await keeper.see("5 readings re-derived");
    await keeper.go("/tanks/t");
    await keeper.tap(/^Alkalinity/);
    await keeper.see("16 drops · factor 0.6");
  },

  async "a colour value is corrected"(keeper) {
    await seed(keeper, [["salifert-no3"]]);
    await keeper.go("/log");
    await keeper.tap("5 ppm");
    await keeper.tap("Save");
    await keeper.see(/^Saved/);
    await keeper.go("/kits/salifert-no3/correct");
    await keeper.type("Step 2", "6");
    await keeper.tap("Re-derive");
    await keeper.see("1 reading re-derived");
    await keeper.go("/tanks/t/nitrate");
    await keeper.see("re-derived (colour value was 5)");
  },
  async "check 3: a lot step of +0.50"(keeper) {
    await seed(
      keeper,
      [["hanna-hi772"]],
      [
        [0, 3, 8],
        [0, 2, 8.2],
        [0, 1, 8.1],
      ],
    );
    await retireAndFollow(keeper);
    await fillBottle(keeper, null, "B");
    await logCounts(keeper, "8.6", "8,7", "8.5");
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("+0.50 dKH, n=3/3");
  },
  async "a trace that can't tell leads to a retest, which points to the tank"(keeper) {
    await seed(keeper, [["mine"], ["mine"]], [...FIVE, [0, 0.01, 12]]);
    await keeper.go("/readings/r5");
    await keeper.see("−2.0 dKH, 4 drops");
    await keeper.tap("Retest with another bottle");
    await keeper.see("Mine, lot L1");
    await keeper.type("Count", "12");
    await keeper.tap("Save");
    await keeper.see(/^Saved/);
    await keeper.go("/readings/r5");
    await keeper.see("Points to the tank");
  },
  async "a leaflet that differs leads to a custom kit and back to the bottle"(keeper) {
    await keeper.go("/bottles/new?kit=api-kh");
    await keeper.type("Lot", "A");
    await keeper.tap("My leaflet differs");
    await keeper.type("Factor", "0,5");
    await keeper.tap("Save");
    await keeper.gone("Check against the leaflet");
    await keeper.see("16 drops = 8.0 dKH");
    await keeper.holds("Lot", "A");
  },
  async "check 4: an expired bottle warns, saves and is shaded"(keeper) {
    await seed(keeper, []);
    await fillBottle(keeper, "salifert-kh", "A", day(9), day(1));
    await logCounts(keeper, "0.48");
    await keeper.see("Expired bottle");
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("8.0 dKH");
    await keeper.seeId("expired-shading");
  },
  async "check 6: a kit offset needs three pairs"(keeper) {
    await seed(
      keeper,
      [["mine"], ["hanna-hi772"]],
      [3, 2, 1].flatMap((ago) => [
        [0, ago, 16],
        [1, ago - 0.01, 7.7],
      ]),
    );
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("Hanna HI772 Alkalinity reads −0.3 dKH vs Mine (3 pairs)");
    await keeper.go("/readings/r5");
    await keeper.tap("Delete reading");
    await keeper.answer("Delete");
    await keeper.gone("Trace");
    await keeper.go("/tanks/t/alkalinity");
    await keeper.see("Not enough pairs");
  },
  async "a slip of the parameter picker loses nothing that was entered"(keeper) {
    await seed(keeper, [["mine"]], FIVE);
    await keeper.go("/log");
    await keeper.type("Count", "17");
    await keeper.tap("Add note");
    await keeper.type("Note", "Cloudy");
    await keeper.tap("Parameter: Alkalinity");
    await keeper.pick("Calcium");
    await keeper.see("No bottle for this parameter");
    await keeper.tap("Parameter: Calcium");
    await keeper.pick("Alkalinity");
    await keeper.holds("Count", "17");
    await keeper.holds("Note", "Cloudy");
  },

  async "a reading is edited and moved to another bottle, and both counters follow"(keeper) {
    await seed(keeper, [["mine"], ["mine"]], FIVE);
    await keeper.go("/readings/r4");
    await keeper.tap("Edit reading");
    await keeper.type("Count", "18");
    await keeper.tap(/^Bottle: Lot L0/);
    await keeper.pick(/^Lot L1/);
    await keeper.tap("Save");
    await keeper.gone("Date");
    await keeper.see("18 × 0.5 = 9.0 dKH");
    await keeper.go("/shelf");
    await keeper.see(/^4\/50 used/);
    await keeper.see(/^1\/50 used/);
  },

  async "another unit changes what is shown, and changes back"(keeper) {
    await seed(keeper, [["mine"]], FIVE);
    for (const [unit, shown] of [
      ["meq/L", "2.86 meq/L"],
      ["dKH", "8.0 dKH"],
    ]) {
      await keeper.go("/settings");
      await keeper.pick(unit);
      await keeper.go("/tanks/t");
      await keeper.see(shown);
    }
  },

  async "readings keep their order and their clock across a daylight-saving change"(keeper) {
    // At 01:00 UTC Berlin's clocks went back from 03:00 to 02:00.
    await keeper.travel("Europe/Berlin", "2026-10-25T00:30:00Z");
    await addTank(keeper);
    await fillBottle(keeper, "api-kh", "A", "2026-01-01");
    await logCounts(keeper, "8");
    await keeper.travel("Europe/Berlin", "2026-10-25T01:10:00Z");
    await logCounts(keeper, "9");
    await openLatest(keeper, /^9.0 dKH/, "25 Oct 2026, 02:10");
    await keeper.tap("Edit reading");
    await keeper.type("Date", "2026-03-29");
    await keeper.tap("Save");
    await keeper.see("The clocks went forward past this time.");
    await keeper.type("Date", "2026-10-25");
    await keeper.type("Time", "02:05");
    await keeper.tap("Save");
    await keeper.gone("Date");
    await openLatest(keeper, /^9.0 dKH/, "25 Oct 2026, 02:05");
  },

  async "a move across time zones changes no reading's day or expiry"(keeper) {
    await keeper.travel("America/Los_Angeles", "2026-07-01T05:00:00Z");
    await addTank(keeper);
    await fillBottle(keeper, "api-kh", "A", "2026-06-01", "2026-06-30");
    await logCounts(keeper, "8");
    await keeper.gone("Expired bottle");
    await keeper.travel("Pacific/Auckland", "2026-07-01T18:00:00Z");
    await openLatest(keeper, /^8.0 dKH/, "30 Jun 2026, 22:00");
    await keeper.tap("Edit reading");
    await keeper.type("Time", "23:59");
    await keeper.tap("Save");
    await keeper.gone("Date");
    await keeper.see("Open 29 days · not expired · test 1 of this bottle");
    await logCounts(keeper, "9");
    await openLatest(keeper, /^9.0 dKH/, "2 Jul 2026, 06:00");
    await keeper.see("Open 31 days · 2 days past expiry · test 2 of this bottle");
  },

  async "check 7: the estimate is carried"(keeper) {
    await seed(keeper, [["api-kh", 62]]);
    await retireAndFollow(keeper);
    await keeper.holds("Tests estimated", "62");
  },
  async "check 11: an expiry before the open date is blocked"(keeper) {
    await fillBottle(keeper, "api-kh", "A", day(2), day(5));
    await keeper.see("The expiry cannot be before the open date.");
  },
};

export { FIVE, importLog, seed };
