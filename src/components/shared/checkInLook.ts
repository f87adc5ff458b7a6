import { describeCheckIn, isException } from '@/utils/agenda/entryText';
import type { CheckIn } from '@/utils/model/records';

/** The props of a check-in's row. It stands out if it has a note, a Low rating or diarrhea. */
export function checkInLook(checkIn: CheckIn) {
  const { note } = checkIn;
  const said = describeCheckIn(checkIn);
  return note || isException(checkIn)
    ? { tone: 'caution' as const, finding: said, details: [], note }
    : { details: [said] };
}
