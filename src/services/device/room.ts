import { Refusal } from '@/utils/basics/refusal';
import { lacksRoom } from './disk';

export class NoRoom extends Refusal {}

/**
 * The cause of a failure to write `bytes`. Ask before cleaning up: the space that comes back would
 * hide that the disk was full.
 */
export const blameDisk = async (error: unknown, bytes = 0) =>
  !(error instanceof Refusal) && (await lacksRoom(bytes))
    ? new NoRoom('The phone is out of space. Free some, then try again.')
    : error;
