import { DEFAULT_REMINDER } from '@/config/choices';
import { MILE_REGIONS, POUND_REGIONS } from '@/config/units';
import type { Settings } from './records';

export const defaultSettings = (region: string): Settings => ({
  weightUnit: POUND_REGIONS.includes(region) ? 'lb' : 'kg',
  distanceUnit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
  ...DEFAULT_REMINDER,
});
