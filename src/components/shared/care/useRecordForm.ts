import { useRecordPhotos } from '@/components/shared/photos/usePhotos';
import { confirm } from '@/components/ui/dialogs';
import { confirmDiscard } from '@/components/ui/FormScreen';
import { readIsSecond, saveRecord } from '@/services/journal/care';
import { formatDay, type Day } from '@/utils/basics/dates';
import type { CareRecord } from '@/utils/model/care';
import { careTitle, seriesKey } from '@/utils/model/careKind';

/** Asks before a record joins a day that already has one like it. */
export async function confirmSecond(
  record: CareRecord,
  stored: CareRecord | undefined,
  today: Day,
) {
  const isWhereItWas =
    stored?.dateGiven === record.dateGiven && seriesKey(stored) === seriesKey(record);
  if (isWhereItWas || !(await readIsSecond(record))) return true;
  const when = record.dateGiven === today ? 'today' : formatDay(record.dateGiven);
  const message = `${careTitle(record)} is already recorded for ${when}.`;
  return confirm({ title: 'Record a second one?', message }, 'Record it');
}

type Fields<Draft> = { edited: boolean; clean: Draft; reset: (draft: Draft) => void };

/** What the forms of care and of a dose share: their photos, saving with them, and leaving early. */
export function useRecordForm<Draft>(form: Fields<Draft>, storedId: string | undefined) {
  const photos = useRecordPhotos(storedId);
  const edited = form.edited || photos.edited;

  /** False if a photo on its way failed to come. */
  async function save(record: CareRecord) {
    const change = await photos.settle();
    if (change !== false) await saveRecord(record, change);
    return change !== false;
  }

  async function mayLeave() {
    if (edited && !(await confirmDiscard())) return false;
    form.reset(form.clean);
    photos.reset();
    return true;
  }

  return { photos, edited, save, mayLeave };
}
