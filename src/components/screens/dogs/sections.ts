/** The words of each section of Dog Detail. */
export const SECTIONS = {
  careRecords: {
    label: 'Care',
    spokenLabel: 'Care history',
    add: 'Add care',
    empty: 'No care recorded',
    hint: 'Add a vaccine or a dose, and its next date is worked out for you.',
  },
  schedule: { label: 'Schedule' },
  weights: {
    label: 'Weight',
    add: 'Add weight',
    empty: 'No weights yet',
    hint: 'Add one to start the chart.',
  },
  checkIns: {
    label: 'Check-ins',
    add: 'Check in',
    empty: 'No check-ins yet',
    hint: 'A daily note of appetite, energy and stool shows a vet what changed.',
  },
  walks: {
    label: 'Walks',
    add: 'Add walk',
    empty: 'No walks yet',
    hint: 'Walks add up in the visit summary.',
  },
};

export type SectionName = keyof typeof SECTIONS;
