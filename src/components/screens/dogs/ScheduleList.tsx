import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { formOf, performAction } from '@/components/shared/reminders/actions';
import { ItemRow } from '@/components/shared/reminders/ItemRow';
import { editRecord, logNextDose, useOpen, type Destination } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { askAmong } from '@/components/ui/dialogs';
import { RoundIcon } from '@/components/ui/Icon';
import { LazyList } from '@/components/ui/LazyList';
import { Pending } from '@/components/ui/Pending';
import { layout } from '@/components/ui/theme';
import { useTask } from '@/components/ui/useTask';
import { readSchedule } from '@/services/journal/schedule';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import { agendaOf, type AgendaItem } from '@/utils/agenda/items';
import { describeOnSchedule } from '@/utils/agenda/rowText';
import type { WallTime } from '@/utils/basics/dates';
import type { Dog } from '@/utils/model/records';

const CHANGES = ['careRecords'] as const;

const askWhatToDo = (item: AgendaItem, now: WallTime) =>
  askAmong<Destination | Action>(
    { title: item.name },
    {
      'Log a dose': logNextDose(item),
      ...(item.latest && { 'Edit the last dose': editRecord(item.latest) }),
      ...Object.fromEntries(
        actionsOf(item, now).map((one) => [one.name, formOf(one, item) ?? one]),
      ),
    },
  );

function ScheduleRow({ item, now }: { item: AgendaItem; now: WallTime }) {
  const { open } = useOpen();
  const { hour12 } = useJournal();
  const task = useTask();

  async function offerActions() {
    const chosen = await askWhatToDo(item, now);
    if (Array.isArray(chosen)) open(chosen);
    else if (chosen) await task.run(() => performAction(chosen, item, now, hour12));
  }

  return (
    <ItemRow
      leading={<RoundIcon name={item.due ? 'bell' : 'careRecords'} />}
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
