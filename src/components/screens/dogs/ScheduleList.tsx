import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { formOf, performAction } from '@/components/shared/reminders/actions';
import { ItemRow } from '@/components/shared/reminders/ItemRow';
import { editRecord, logNextDose, useOpen, type Destination } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { askAmong } from '@/components/ui/dialogs';
import { LazyList } from '@/components/ui/LazyList';
import { Pending } from '@/components/ui/Pending';
import { layout } from '@/components/ui/theme';
import { useTask } from '@/components/ui/useTask';
import { readSchedule } from '@/services/journal/schedule';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import { describeGiven } from '@/utils/agenda/dueText';
import { agendaOf, type AgendaItem } from '@/utils/agenda/items';
import { describeOnSchedule } from '@/utils/agenda/rowText';
import type { WallTime } from '@/utils/basics/dates';
import { linesOf } from '@/utils/forms/outcome';
import { isGiven } from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';

const CHANGES = ['careRecords'] as const;

function askWhatToDo(item: AgendaItem, now: WallTime, hour12: boolean) {
  const { name, latest } = item;
  const isDose = !latest || isGiven(latest.type);
  const instructions = item.kind === 'medicine' && item.medicine.prescription.instructions;
  return askAmong<Destination | Action>(
    {
      title: name,
      message: linesOf(instructions, latest && describeGiven(latest, now.day, hour12)) || undefined,
    },
    {
      [isDose ? 'Log a dose' : 'Log it']: logNextDose(item),
      ...(latest && { [`Edit the last ${isDose ? 'dose' : 'one'}`]: editRecord(latest) }),
      ...Object.fromEntries(
        actionsOf(item, now).map((one) => [one.name, formOf(one, item) ?? one]),
      ),
    },
  );
}

function ScheduleRow({ item, now }: { item: AgendaItem; now: WallTime }) {
  const { open } = useOpen();
  const { hour12 } = useJournal();
  const task = useTask();

  async function offerActions() {
    const chosen = await askWhatToDo(item, now, hour12);
    if (Array.isArray(chosen)) open(chosen);
    else if (chosen) await task.run(() => performAction(chosen, item, now, hour12));
  }

  return (
    <ItemRow
      inFull
      item={item}
      text={describeOnSchedule(item, now, hour12)}
      onPress={offerActions}
    />
  );
}

/** Every series and prescription of a dog, however far off. `children` scroll above them. */
export function ScheduleList({ dog, children }: { dog: Dog; children: ReactNode }) {
  const now = useNow();
  const query = useScreenQuery(
    useCallback(() => readSchedule(dog.id, now.day), [dog.id, now.day]),
    CHANGES,
  );
  const items = query.data ? agendaOf(query.data, [dog], now) : [];
  return (
    <LazyList
      screenful={4}
      items={items}
      renderItem={(item) => <ScheduleRow key={item.id} item={item} now={now} />}
      contentContainerStyle={[layout.page, layout.stack]}
      header={<View style={{ gap: 16, paddingBottom: 8 }}>{children}</View>}
      footer={
        !query.data ? (
          <Pending query={query} />
        ) : (
          items.length === 0 && (
            <Notice
              icon="bell"
              title="Nothing scheduled"
              message="Add a vaccine or a dose, and it will show here."
            />
          )
        )
      }
    />
  );
}
