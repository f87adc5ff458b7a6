export const REPEAT_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export type Repeat = { every: number; unit: (typeof REPEAT_UNITS)[number] };

const YEARLY: Repeat = { every: 1, unit: 'years' };
const THREE_YEARLY: Repeat = { every: 3, unit: 'years' };
const MONTHLY: Repeat = { every: 1, unit: 'months' };
const THREE_WEEKLY: Repeat = { every: 3, unit: 'weeks' };

type CareKind = {
  label: string;
  repeat: Repeat | null;
  /** Given at home against parasites: Done can log it, and the visit summary opens with it. */
  preventive?: true;
};

const careTypes = {
  vaccine: { label: 'Vaccine', repeat: null },
  medication: { label: 'Medication', repeat: null },
  heartworm_dose: { label: 'Heartworm dose', repeat: MONTHLY, preventive: true },
  heartworm_test: { label: 'Heartworm test', repeat: YEARLY },
  heartworm_treatment: { label: 'Heartworm treatment', repeat: null },
  flea_tick: { label: 'Flea and tick', repeat: MONTHLY, preventive: true },
  deworming: { label: 'Deworming', repeat: { every: 3, unit: 'months' }, preventive: true },
  grooming: { label: 'Grooming', repeat: null },
  dental: { label: 'Dental', repeat: YEARLY },
  checkup: { label: 'Check-up', repeat: YEARLY },
  vet_visit: { label: 'Vet visit', repeat: null },
} satisfies Record<string, CareKind>;
export type CareType = keyof typeof careTypes;
export const CARE_TYPES: Record<CareType, CareKind> = careTypes;

/** Names for DHPP in one shot with leptospirosis. */
export const WITH_LEPTOSPIROSIS = [
  'DHLPP',
  'DHLPPi',
  'DHPP-L',
  'DHPPL',
  'DA2PP-L',
  'DA2PPL',
] as const;

/** What people call the listed vaccines. An "other" vaccine with such a name is the listed one. */
export const VACCINE_NAMES = {
  rabies: ['Rabies'],
  dhpp: ['DHPP', 'DHP', 'DAPP', 'DA2PP', 'C3', 'DHPPi', ...WITH_LEPTOSPIROSIS],
  bordetella: ['Bordetella', 'Kennel cough'],
  leptospirosis: ['Leptospirosis', 'Lepto'],
  lyme: ['Lyme'],
  influenza: ['Influenza'],
} as const;

/** As the picker lists them, with the names that papers use. */
export const VACCINES = {
  rabies: 'Rabies',
  dhpp: 'DHPP (DHP, DAPP, DA2PP, C3)',
  bordetella: 'Bordetella (kennel cough)',
  leptospirosis: 'Leptospirosis',
  lyme: 'Lyme',
  influenza: 'Influenza',
  other: 'Other',
} as const;
export type Vaccine = keyof typeof VACCINES;

/** The subtypes of one vaccine share a series, and the first of them is preselected. */
export const SUBTYPES = {
  rabies_1yr: { vaccine: 'rabies', label: 'Rabies (1-year)', repeat: YEARLY },
  rabies_3yr: { vaccine: 'rabies', label: 'Rabies (3-year)', repeat: THREE_YEARLY },
  // A puppy's course is filed here too, so the label claims no duration.
  dhpp: { vaccine: 'dhpp', label: 'DHPP', repeat: YEARLY },
  dhpp_3yr: { vaccine: 'dhpp', label: 'DHPP (3-year)', repeat: THREE_YEARLY },
  bordetella: { vaccine: 'bordetella', label: 'Bordetella', repeat: { every: 6, unit: 'months' } },
  bordetella_1yr: { vaccine: 'bordetella', label: 'Bordetella (1-year)', repeat: YEARLY },
  leptospirosis: { vaccine: 'leptospirosis', label: 'Leptospirosis', repeat: YEARLY },
  lyme: { vaccine: 'lyme', label: 'Lyme', repeat: YEARLY },
  influenza: { vaccine: 'influenza', label: 'Influenza', repeat: YEARLY },
  other: { vaccine: 'other', label: 'Other vaccine', repeat: null },
} as const;
export type Subtype = keyof typeof SUBTYPES;

/** What the form calls the subtypes of a vaccine that has more than one. */
export const DURATIONS: Partial<Record<Subtype, string>> = {
  rabies_1yr: '1-year',
  rabies_3yr: '3-year',
  dhpp: '1-year',
  dhpp_3yr: '3-year',
  bordetella: '6 months',
  bordetella_1yr: '1 year',
};

/** A vaccine's interval that is shorter than this belongs to a starting course. */
export const COURSE_INTERVALS_UNDER = { days: 90, weeks: 13, months: 3, years: 1 } as const;

/** Under a month. */
export const SHORT_INTERVALS_UNDER = { days: 30, weeks: 5, months: 1, years: 1 } as const;

/** Neither a course's interval nor a short one is carried across a gap as long as this. */
export const COURSE_GAP: Repeat = { every: 6, unit: 'months' };

export const ADULT_AGE: Repeat = { every: 12, unit: 'months' };

type CourseRule = {
  /** A vaccine of any duration, one duration of it, or a type of care. */
  care: Vaccine | Subtype | CareType;
  under: Repeat;
  repeat: Repeat;
  /** For the first dose ever: any with none before it under that age, and one that the owner says is. */
  firstDoseOnly?: true;
  /** Not a course that can be ended early, but the longest that a dose at that age counts for. */
  isLimit?: true;
};

/** The first rule that fits wins over the adult interval. */
export const COURSE_RULES: readonly CourseRule[] = [
  { care: 'dhpp', under: { every: 16, unit: 'weeks' }, repeat: THREE_WEEKLY },
  { care: 'leptospirosis', under: ADULT_AGE, repeat: THREE_WEEKLY, firstDoseOnly: true },
  { care: 'lyme', under: ADULT_AGE, repeat: THREE_WEEKLY, firstDoseOnly: true },
  { care: 'influenza', under: ADULT_AGE, repeat: THREE_WEEKLY, firstDoseOnly: true },
  { care: 'rabies', under: ADULT_AGE, repeat: YEARLY, isLimit: true },
  { care: 'dhpp_3yr', under: ADULT_AGE, repeat: YEARLY, isLimit: true },
  { care: 'deworming', under: { every: 12, unit: 'weeks' }, repeat: { every: 2, unit: 'weeks' } },
  { care: 'deworming', under: { every: 6, unit: 'months' }, repeat: MONTHLY },
];

/** How a step of a prescription is given. */
export const STEP_KINDS = {
  times: 'At set times',
  interval: 'At intervals',
  asNeeded: 'As needed',
} as const;

/** The times of day that the form starts from, for one to six doses a day. */
export const USUAL_TIMES = [
  ['08:00'],
  ['08:00', '20:00'],
  ['07:00', '15:00', '23:00'],
  ['07:00', '12:00', '17:00', '22:00'],
  ['07:00', '11:00', '15:00', '19:00', '23:00'],
  ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'],
] as const;

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;
