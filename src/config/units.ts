/** How many stored units (kg, km) make one shown unit, and the decimals kept and shown. */
export const UNITS = {
  kg: { stored: 'kg', factor: 1, keep: 2, show: 1 },
  lb: { stored: 'kg', factor: 0.45359237, keep: 2, show: 1 },
  km: { stored: 'km', factor: 1, keep: 3, show: 2 },
  mi: { stored: 'km', factor: 1.609344, keep: 3, show: 2 },
} as const;
export type Unit = keyof typeof UNITS;

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;

export const POUND_REGIONS = ['US', 'LR', 'MM'];
export const MILE_REGIONS = [...POUND_REGIONS, 'GB'];
export const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];

/** In points. */
export const PAPER = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
  margin: 40,
} as const;
