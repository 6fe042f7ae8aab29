/**
 * Entry n takes the database from version n to n + 1. A released entry never changes.
 * Instants are milliseconds since 1970, and days are "YYYY-MM-DD".
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE tanks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    volumeL REAL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  -- Custom kits only. Reference kits are a bundled asset, so bottles.kitTypeId has no foreign key.
  CREATE TABLE kitTypes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    parameter TEXT NOT NULL,
    unit TEXT NOT NULL,
    countKind TEXT NOT NULL,
    countLabel TEXT NOT NULL,
    sampleVolumeMl REAL NOT NULL,
    factorPerStep REAL NOT NULL,
    "offset" REAL NOT NULL,
    minCount REAL NOT NULL,
    maxCount REAL NOT NULL,
    stepIncrement REAL NOT NULL,
    nominalTests INTEGER NOT NULL,
    colourSteps TEXT,
    revision INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE bottles (
    id TEXT PRIMARY KEY,
    kitTypeId TEXT NOT NULL,
    lot TEXT NOT NULL,
    openedOn TEXT NOT NULL,
    expiresOn TEXT NOT NULL,
    testsEstimated INTEGER NOT NULL,
    testsUsed INTEGER NOT NULL CHECK (testsUsed >= 0),
    carriedFromBottleId TEXT REFERENCES bottles ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    retiredAt INTEGER,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX bottlesByKit ON bottles (kitTypeId, retiredAt);
  CREATE INDEX bottlesByRetirement ON bottles (retiredAt);
  CREATE INDEX bottlesByPredecessor ON bottles (carriedFromBottleId);

  -- A reading's kit is its bottle's, so moving a bottle moves its readings. No value is stored.
  CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    tankId TEXT NOT NULL REFERENCES tanks ON DELETE CASCADE,
    bottleId TEXT NOT NULL REFERENCES bottles,
    parameter TEXT NOT NULL,
    rawCount REAL NOT NULL,
    factorSnapshot REAL NOT NULL,
    offsetSnapshot REAL NOT NULL,
    colourStepsSnapshot TEXT,
    unitSnapshot TEXT NOT NULL,
    kitRevision INTEGER NOT NULL,
    takenAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    note TEXT,
    photoPath TEXT,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX readingsBySeries
    ON readings (tankId, parameter, takenAt, id, bottleId, rawCount, utcOffsetMinutes);
  CREATE INDEX readingsByBottle ON readings (bottleId, takenAt, tankId);
  CREATE INDEX readingsByPhoto ON readings (photoPath) WHERE photoPath IS NOT NULL;

  -- Only ever added to. An entry outlives the kits and bottles that it names.
  CREATE TABLE corrections (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    correctedAt INTEGER NOT NULL,
    "before" TEXT NOT NULL,
    "after" TEXT NOT NULL,
    movedBottleIds TEXT NOT NULL,
    readingCount INTEGER NOT NULL,
    reason TEXT
  ) STRICT;

  -- Photo files that may have no reading. Only a file named here is ever deleted.
  CREATE TABLE loosePhotos (name TEXT PRIMARY KEY) STRICT;
  CREATE TRIGGER loosenPhoto AFTER DELETE ON readings WHEN old.photoPath IS NOT NULL
  BEGIN
    INSERT OR IGNORE INTO loosePhotos VALUES (old.photoPath);
  END;
  `,
];
