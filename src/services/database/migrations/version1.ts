import type { Connection } from '@/services/database/statements';

/**
 * `seq` is the order of entry. `position` is an entry's place in the Log, as text that sorts by day,
 * then kind, then time of day or order of entry.
 */
export const toVersion1 = (db: Connection) =>
  db.execAsync(`
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    weightUnit TEXT NOT NULL,
    distanceUnit TEXT NOT NULL,
    leadDays INTEGER NOT NULL,
    reminderHour INTEGER NOT NULL
  );

  CREATE TABLE dogs (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    breedId TEXT,
    sex TEXT NOT NULL,
    birthDate TEXT,
    neutered INTEGER NOT NULL,
    microchip TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE photos (
    id TEXT NOT NULL PRIMARY KEY REFERENCES dogs (id) ON DELETE CASCADE,
    base64 TEXT NOT NULL
  );

  CREATE TABLE careRecords (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    subtype TEXT,
    seriesKey TEXT NOT NULL,
    dateGiven TEXT NOT NULL,
    product TEXT,
    dose TEXT,
    lot TEXT,
    clinic TEXT,
    notes TEXT NOT NULL,
    repeat TEXT,
    repeatOverridden INTEGER NOT NULL,
    nextDue TEXT,
    nextDueOverridden INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    position TEXT AS (printf('%s 4 %09d', dateGiven, seq))
  );
  CREATE INDEX careBySeries ON careRecords (dogId, seriesKey, dateGiven, createdAt);
  CREATE INDEX careByType ON careRecords (dogId, type, position);
  CREATE INDEX careByDog ON careRecords (dogId, position);
  CREATE INDEX careByPosition ON careRecords (position);

  CREATE TABLE weights (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    kg REAL NOT NULL,
    position TEXT AS (printf('%s 3 %09d', date, seq))
  );
  CREATE INDEX weightsByDog ON weights (dogId, position);
  CREATE INDEX weightsByPosition ON weights (position);

  CREATE TABLE checkIns (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    appetite INTEGER NOT NULL,
    energy INTEGER NOT NULL,
    stool TEXT NOT NULL,
    note TEXT,
    position TEXT AS (printf('%s 2 %09d', date, seq)),
    UNIQUE (dogId, date)
  );
  CREATE INDEX checkInsByDog ON checkIns (dogId, position);
  CREATE INDEX checkInsByPosition ON checkIns (position);

  CREATE TABLE walks (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    dogId TEXT NOT NULL REFERENCES dogs (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    day TEXT NOT NULL,
    durationMin INTEGER NOT NULL,
    distanceKm REAL,
    notes TEXT,
    position TEXT AS (printf('%s 1 %s %09d', day, substr(startedAt, 12, 5), seq))
  );
  CREATE INDEX walksByDog ON walks (dogId, position);
  CREATE INDEX walksByPosition ON walks (position);
  `);
