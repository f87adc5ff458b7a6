import { toVersion1 } from './version1';
import { toVersion2 } from './version2';
import { toVersion3 } from './version3';

/**
 * Append only: migration n takes a database from `user_version` n − 1 to n, and owners' phones have
 * already run the released ones. Each names its columns, since `tables.ts` knows only the latest.
 */
export const MIGRATIONS = [toVersion1, toVersion2, toVersion3];
