export const REPEAT_UNITS = ['days', 'weeks', 'months', 'years'] as const;
export type Repeat = { every: number; unit: (typeof REPEAT_UNITS)[number] };

const YEARLY: Repeat = { every: 1, unit: 'years' };
const THREE_YEARLY: Repeat = { every: 3, unit: 'years' };
const MONTHLY: Repeat = { every: 1, unit: 'months' };
const THREE_WEEKLY: Repeat = { every: 3, unit: 'weeks' };

export const CARE_TYPES = {
  vaccine: { label: 'Vaccine', repeat: null },
  heartworm_dose: { label: 'Heartworm dose', repeat: MONTHLY },
  heartworm_test: { label: 'Heartworm test', repeat: YEARLY },
  heartworm_treatment: { label: 'Heartworm treatment', repeat: null },
  deworming: { label: 'Deworming', repeat: { every: 3, unit: 'months' } },
  grooming: { label: 'Grooming', repeat: null },
  dental: { label: 'Dental', repeat: YEARLY },
  medication: { label: 'Medication', repeat: null },
  checkup: { label: 'Check-up', repeat: YEARLY },
} as const;
export type CareType = keyof typeof CARE_TYPES;

export const VACCINES = {
  rabies: 'Rabies',
  dhpp: 'DHPP',
  bordetella: 'Bordetella',
  leptospirosis: 'Leptospirosis',
  lyme: 'Lyme',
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
  leptospirosis: { vaccine: 'leptospirosis', label: 'Leptospirosis', repeat: YEARLY },
  lyme: { vaccine: 'lyme', label: 'Lyme', repeat: YEARLY },
  other: { vaccine: 'other', label: 'Other vaccine', repeat: null },
} as const;
export type Subtype = keyof typeof SUBTYPES;

export const ADULT_AGE: Repeat = { every: 12, unit: 'months' };

type PuppyRule = { care: Vaccine | CareType; under: Repeat; repeat: Repeat; firstDoseOnly?: true };

/** The first rule that fits wins over the adult interval. */
export const PUPPY_RULES: readonly PuppyRule[] = [
  { care: 'dhpp', under: { every: 16, unit: 'weeks' }, repeat: THREE_WEEKLY },
  { care: 'leptospirosis', under: ADULT_AGE, repeat: THREE_WEEKLY, firstDoseOnly: true },
  { care: 'lyme', under: ADULT_AGE, repeat: THREE_WEEKLY, firstDoseOnly: true },
  { care: 'deworming', under: { every: 12, unit: 'weeks' }, repeat: { every: 2, unit: 'weeks' } },
  { care: 'deworming', under: { every: 6, unit: 'months' }, repeat: MONTHLY },
];
