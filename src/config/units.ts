/** How many stored units (kg, km) make one shown unit, and the decimals kept and shown. */
export const UNITS = {
  kg: { stored: 'kg', factor: 1, keep: 2, show: 1 },
  lb: { stored: 'kg', factor: 0.45359237, keep: 2, show: 1 },
  km: { stored: 'km', factor: 1, keep: 3, show: 2 },
  mi: { stored: 'km', factor: 1.609344, keep: 3, show: 2 },
} as const;
export type Unit = keyof typeof UNITS;

/** Under this many kg, a tenth is too coarse for a puppy or a toy breed, so hundredths are shown. */
export const SMALL_KG = 5;

/** The code point of zero in each script that a keypad may type. One to nine follow it. */
export const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10, 0x11136, 0x1e950,
];
/** The comma, and the Arabic, ideographic and full-width points and commas. */
export const DECIMAL_MARKS = ',\u066b\u060c\u3002\uff0e\uff0c';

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
