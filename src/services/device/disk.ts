import { Paths } from 'expo-file-system';
import { FULL_DISK_BYTES } from '@/config/limits';

/** A full disk gives misleading error texts, so the disk itself is asked. */
export const isDiskFull = (needed = 0) =>
  (Paths.availableDiskSpace ?? Infinity) < needed + FULL_DISK_BYTES;

export const lacksRoom = async (needed: number) => isDiskFull(needed);
