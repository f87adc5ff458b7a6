import { FINE } from '@/config/choices';
import type { Day } from '@/utils/basics/dates';
import { formatDay, linesOf } from '@/utils/basics/text';
import { checkInSchema, type CheckIn, type Dog } from '@/utils/model/records';
import { checkRecord, textOrNull } from './check';
import { entryDateError } from './days';

type Context = { id: string; dog: Dog; today: Day; stored?: CheckIn };

export const checkInDraft = (date: Day, stored?: CheckIn) => ({
  date,
  appetite: stored?.appetite ?? FINE.appetite,
  energy: stored?.energy ?? FINE.energy,
  stool: stored?.stool ?? FINE.stool,
  note: stored?.note ?? '',
});

type Draft = ReturnType<typeof checkInDraft>;

const ANSWERS = ['appetite', 'energy', 'stool', 'note'] as const;

/** What `draft` says that `start` didn't. Of a note that was added to, that is the addition. */
export function changedAnswers(draft: Draft, start: Draft): Partial<Draft> {
  const names = ANSWERS.filter((name) => draft[name] !== start[name]);
  const isAddition = start.note !== '' && draft.note.startsWith(`${start.note}\n`);
  const added = isAddition && { note: draft.note.slice(start.note.length + 1) };
  return { ...Object.fromEntries(names.map((name) => [name, draft[name]])), ...added };
}

/** For a day that has a check-in: changed ratings overwrite, and both notes are kept. */
export const takenTo = ({ note }: CheckIn, answers: Partial<Draft>): Partial<Draft> => ({
  ...answers,
  note: linesOf(note, answers.note),
});

export const checkCheckIn = (draft: Draft, { id, dog, today, stored }: Context) =>
  checkRecord(
    checkInSchema,
    { id, dogId: dog.id, ...stored, ...draft, note: textOrNull(draft.note) },
    { date: entryDateError(draft.date, { today, dog, stored: stored?.date }) },
  );

/** What Save does to the journal. `loaded` filled the form in, and `stored` is written over. */
export function checkInOutcome(date: Day, stored?: CheckIn, loaded?: CheckIn): string {
  const day = formatDay(date);
  if (stored?.date === date) return `Changes the check-in of ${day}.`;
  if (stored) return `Moves the check-in of ${formatDay(stored.date)} to ${day}.`;
  const adds = `Adds a check-in for ${day}.`;
  return loaded ? `${adds} The one of ${formatDay(loaded.date)} stays as it was.` : adds;
}
