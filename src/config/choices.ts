export const SEXES = { female: 'Female', male: 'Male', unknown: 'Unknown' } as const;

export const RATINGS = { 1: 'Low', 2: 'OK', 3: 'Good' } as const;

export const STOOLS = {
  normal: 'Normal',
  soft: 'Soft',
  diarrhea: 'Diarrhea',
  none: 'None',
} as const;

export const LEAD_DAYS = [0, 1, 3, 7] as const;

export const MISSED_CARE = { once: 'Remind once', keep: 'Keep reminding' } as const;

/** With Keep reminding, the days after the due date on which missed care notifies. */
export const MISSED_CARE_DAYS = [0, 1, 7, 30] as const;

export const DEFAULT_REMINDER = { leadDays: 3, reminderHour: 9, missedCare: null } as const;

export const ENTRY_KINDS = {
  careRecords: 'Care',
  weights: 'Weight',
  checkIns: 'Check-in',
  walks: 'Walk',
} as const;

/** What a new check-in starts at, and what All fine records. */
export const FINE = { appetite: 3, energy: 3, stool: 'normal' } as const;

export const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];
