import { useState } from 'react';
import { FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import type { DogScreenProps } from '@/components/shared/routes';
import { askAmong } from '@/components/ui/dialogs';
import { ChoiceField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/Field';
import { LoadingScreen } from '@/components/ui/Pending';
import { reportFailure } from '@/components/ui/tasks';
import { useForm } from '@/components/ui/useForm';
import { RATINGS, STOOLS } from '@/config/choices';
import { newIdentity } from '@/services/device/crypto';
import { deleteEntry, joinCheckIns, readCheckIn, saveEntry } from '@/services/journal/dailyEntries';
import { choicesOf } from '@/utils/basics/collections';
import type { Day } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import {
  changedAnswers,
  checkCheckIn,
  checkInDraft,
  checkInOutcome,
  takenTo,
} from '@/utils/forms/checkIn';
import type { CheckIn } from '@/utils/model/records';

type Props = DogScreenProps<'EditCheckIn'>;

const RATING_CHOICES = ([1, 2, 3] as const).map((value) => ({ value, label: RATINGS[value] }));

const askWhetherToTake = (date: Day) =>
  askAmong(
    {
      title: `${formatDay(date)} already has a check-in`,
      message:
        'If you take your answers there, changed ratings overwrite, and both notes are kept.',
      cancel: 'Keep editing',
    },
    { 'Take them there': true, 'Open it without them': false },
  );

/**
 * Choosing a day that has a check-in loads that one. Choosing a free day moves the check-in that
 * was opened from a list, or else starts a new one with only what the owner has just changed.
 */
function CheckInForm({ dog, stored: opened, day, first }: Props & { day: Day; first?: CheckIn }) {
  const { today } = useJournal();
  const [{ id }] = useState(newIdentity);
  const [loaded, setLoaded] = useState(first);
  /** The one that was opened from a list, once its answers have been taken to another day. */
  const [taken, setTaken] = useState<CheckIn>();
  const moving = opened !== undefined && opened.id === loaded?.id;
  const writtenOver = (date: Day) => (moving || date === loaded?.date ? loaded : undefined);
  const form = useForm(checkInDraft(day, first), (draft) =>
    checkCheckIn(draft, { id, dog, today, stored: writtenOver(draft.date) }),
  );
  const { draft, clean, checked } = form;
  const stored = writtenOver(draft.date);

  function show(start: typeof draft, changes: Partial<typeof draft>) {
    form.reset(start);
    form.update(changes);
  }

  const keepDay = () => show(clean, draft);

  async function chooseDay(date: Day) {
    if (date === draft.date) return;
    const changes = changedAnswers(draft, clean);
    if (moving) form.update({ date });
    else show(checkInDraft(date), changes);
    const found = await readCheckIn(dog.id, date);
    if (!found || (moving && found.id === loaded?.id)) return;

    // A check-in that is being moved would leave behind all that it says.
    const answers = moving
      ? { ...changedAnswers(draft, checkInDraft(date)), ...changes, note: draft.note }
      : changes;
    const isHome = found.id === taken?.id;
    const takes = !isHome && Object.values(answers).some(Boolean) && (await askWhetherToTake(date));
    if (takes === undefined) return keepDay();
    setLoaded(found);
    setTaken(takes ? (moving ? opened : taken) : undefined);
    show(checkInDraft(date, found), isHome ? changes : takes ? takenTo(found, answers) : {});
  }

  function reportUnread(error: unknown) {
    keepDay();
    reportFailure('That day couldn’t be read.', error);
  }

  return (
    <FormScreen
      title={stored ? 'Edit check-in' : 'Check-in'}
      dog={dog}
      form={form}
      save={(checkIn) =>
        (taken ? joinCheckIns(checkIn, taken.id) : saveEntry('checkIns', checkIn)).then(
          () => 'Saved',
        )
      }
      outcome={
        checked.errors.date ? undefined : checkInOutcome(draft.date, taken ?? stored, loaded)
      }
      deletion={stored && { noun: 'check-in', run: () => deleteEntry('checkIns', stored.id) }}
    >
      <DateField
        label="Date"
        max={today}
        {...form.field('date')}
        onChange={(date) => chooseDay(date).catch(reportUnread)}
      />
      <ChoiceField label="Appetite" choices={RATING_CHOICES} {...form.field('appetite')} />
      <ChoiceField label="Energy" choices={RATING_CHOICES} {...form.field('energy')} />
      <ChoiceField label="Stool" choices={choicesOf(STOOLS)} {...form.field('stool')} />
      <TextField label="Note" multiline {...form.field('note')} />
    </FormScreen>
  );
}

export function CheckInEditScreen(props: Props) {
  const { dogId, stored } = props;
  const { today } = useJournal();
  const [day] = useState(stored?.date ?? today);
  const query = useQuery(readCheckIn, [dogId, day]);
  if (query.data === undefined) return <LoadingScreen query={query} />;
  return <CheckInForm {...props} first={query.data ?? undefined} day={day} />;
}
