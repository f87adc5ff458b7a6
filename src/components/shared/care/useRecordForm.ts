import { confirmDiscard } from '@/components/shared/FormScreen';
import { useRecordPhotos } from '@/components/shared/photos/usePhotos';
import { askAmong, confirm } from '@/components/ui/dialogs';
import { deleteRecord, readIsSecond, readNamesakes, saveRecord } from '@/services/journal/care';
import type { Day } from '@/utils/basics/dates';
import { formatDay, plural } from '@/utils/basics/text';
import { REMINDER_MOVED } from '@/utils/forms/outcome';
import { isDose, isRenamed, type Care, type CareRecord } from '@/utils/model/care';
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

/** Whether a corrected name applies to all that share it. Undefined if the owner backs out. */
async function askAboutNamesakes(stored: CareRecord, record: CareRecord) {
  const count = (await readNamesakes(stored)).length;
  if (count === 0) return true;
  const message = `${plural(count, 'other record')} ${count === 1 ? 'has' : 'have'} the name ${careTitle(stored)}.`;
  return askAmong(
    { title: `Change all of them to ${careTitle(record)}?`, message, isOpen: true },
    { 'Change all': true, 'Only this one': false },
  );
}

const confirmEnding = (care: Care) =>
  confirm(
    {
      title: `End the reminder for ${careTitle(care)}?`,
      message: `Its latest dose would be that of ${formatDay(care.dateGiven)}, with no reminder for a next one.`,
      isOpen: true,
    },
    'End it',
  );

type Resettable<Draft> = { edited: boolean; clean: Draft; reset: (draft: Draft) => void };

/** What the forms of care and of a dose share: their photos, saving, deleting and leaving early. */
export function useRecordForm<Draft>(form: Resettable<Draft>, stored: CareRecord | undefined) {
  const photos = useRecordPhotos(stored?.id);
  const edited = form.edited || photos.edited;

  /** False if the owner backed out, or a photo on its way failed to come. `isUndated` is their own word for no reminder. */
  async function save(record: CareRecord, isUndated = false) {
    const renamesAll =
      !!stored && isRenamed(stored, record) && (await askAboutNamesakes(stored, record));
    const change = renamesAll !== undefined && (await photos.settle());
    if (change === false) return false;
    return (
      (await saveRecord(record, change, renamesAll, isUndated ? undefined : confirmEnding)) !== null
    );
  }

  const goToo =
    photos.storedCount === 1 ? 'Its photo goes too. ' : `Its ${photos.storedCount} photos go too. `;
  const removal = stored && {
    noun: isDose(stored) ? 'dose' : 'record',
    async run() {
      const hasMoved = await deleteRecord(stored.id, confirmEnding);
      return hasMoved !== null && (hasMoved ? `Deleted. ${REMINDER_MOVED}` : undefined);
    },
    warning: photos.storedCount > 0 ? goToo : '',
  };

  async function mayLeave() {
    if (edited && !(await confirmDiscard())) return false;
    form.reset(form.clean);
    photos.reset();
    return true;
  }

  return { photos, edited, save, mayLeave, removal };
}
