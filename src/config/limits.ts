export const LIMITS = {
  name: 40,
  microchip: 20,
  line: 200,
  notes: 1000,
  years: { min: 1900, max: 2999 },
  repeatEvery: { min: 1, max: 999 },
  doseTimes: 6,
  /** Of one prescription, where each Change adds one. */
  steps: 200,
  skippedDoses: 200,
  kg: { min: 0.5, max: 120 },
  km: { min: 0, max: 50 },
  minutes: { min: 1, max: 600 },
  photoBytes: 1_000_000,
  photosPerRecord: 6,
  /** The most that all photos may take in a backup, as the sum of their base64 lengths. */
  allPhotosBytes: 400_000_000,
} as const;

export const BACKUP_LIMITS = {
  records: 1_000_000,
  /** The notifications are planned from them all at once. */
  prescriptions: 5000,
  /** All of a file but its photos. */
  recordBytes: 100_000_000,
  /** For a file of version 1 or 2. Four doses a day for twenty years are under 30,000. */
  upgrade: { series: 20_000, seriesLength: 50_000 },
  // Past these, a file is refused without reading on. The app's own have about a dozen keys, records
  // a few levels deep, and a photo of 1.4 MB as their longest value.
  keys: 100,
  depth: 16,
  valueLength: 4_000_000,
  /** A journal takes up to this many times the space of its backup. */
  roomPerByte: 2,
} as const;

/** How many dogs the question before a restore names. */
export const DOGS_NAMED = 50;

/** Home suggests a backup once an entry has gone without one for this long. "Later" puts it off. */
export const BACKUP_NUDGE_DAYS = { after: 90, putOff: 30 } as const;

export const COMING_UP_DAYS = 30;

/** A list shows a day without its year if it is no further from today than this. */
export const NEAR_DAYS = 120;

/** iOS holds 64 pending notifications for an app. */
export const NOTIFICATIONS = { planned: 60, systemCap: 64, aboutToFireMs: 5000 } as const;

/** With less free space than this, a failure is put down to the disk. */
export const FULL_DISK_BYTES = 10_000_000;
/** Android puts an app to sleep after about 90 days unopened. */
export const SLEEP_WARNING_DAYS = 75;

/** A flight over the date line can put a true dose this many days ahead. Any further is a mistake. */
export const DAYS_AHEAD = 2;

/** Done is offered from `hoursBefore` a dose's time until `hoursAfter` it at most. It is late after `hoursOfGrace`. */
export const DOSE_WINDOW = { hoursBefore: 2, hoursAfter: 12, hoursOfGrace: 1 } as const;

/** Doses reaches back by this much at a time, and Home counts what wasn't logged for as many days. */
export const LOOK_BACK = { days: 7, doses: 3 } as const;

/** A Change offers at least this many doses to be the first new one. */
export const FIRST_NEW_DOSES = 3;

/** A dose that is due before this time tomorrow belongs to tonight. */
export const END_OF_NIGHT = '06:00';

/** How much of a prescription's instructions Home and a notification show, in characters. */
export const INSTRUCTIONS_SHOWN = 60;

/** How many of the names or clinics used before a form offers. */
export const SUGGESTIONS = 4;

export const OFFERED_CONTACTS = 3;

export const COMMON_WALK_MINUTES = [15, 30, 45, 60] as const;

/** How many check-ins of note and notes on walks the summary opens with, and how far back it looks for check-ins and for the rest. */
export const PAGE_ONE = { notes: 3, checkInDays: 30, careDays: 14 } as const;

export const WALK_NOTES_IN_SUMMARY = 20;

/** Doses given as needed are counted by the day on up to this many days, and else by the month. */
export const DAYS_COUNTED_SINGLY = 10;

/** A portrait is at most `side` long. A paper has about `area` pixels, so that a long one stays readable. */
export const PHOTO_PIXELS = {
  portrait: { side: 1024, area: 0 },
  paper: { side: 2000, area: 3_000_000 },
};
export type PhotoKind = keyof typeof PHOTO_PIXELS;

export const PHOTOS_IN_SUMMARY = 12;

/** Past about 15.7 MB of HTML, Android makes a blank PDF and reports nothing. */
export const PRINTING = { bytes: 15_500_000, photoBytes: 12_000_000, patienceMs: 50_000 } as const;

export const PAGE_SIZE = 30;

/** Rows handled between two reports of progress. The widest table must stay under SQLite's 32,766 parameters. */
export const BATCH_SIZE = 500;
