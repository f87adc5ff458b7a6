import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { formOf, performAction } from '@/components/shared/reminders/actions';
import { ItemRow } from '@/components/shared/reminders/ItemRow';
import { editRecord, openItem, navigate, type Destination } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { askAmong } from '@/components/ui/dialogs';
import { LazyList } from '@/components/ui/LazyList';
import { Pending } from '@/components/ui/Pending';
import { useTask } from '@/components/ui/tasks';
import { layout } from '@/components/ui/themed';
import { readSchedule } from '@/services/journal/schedule';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import { describeGiven } from '@/utils/agenda/dueText';
import { agendaOf, type AgendaItem, type CareItem } from '@/utils/agenda/items';
import { describeOnSchedule } from '@/utils/agenda/rowText';
import type { Clock } from '@/utils/basics/dates';
import { isGiven } from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';

function askWhatToDo(item: CareItem, now: Clock) {
  const { latest } = item.series;
  const isDose = isGiven(latest.type);
  return askAmong<Destination | Action>(
    { title: item.name, message: describeGiven(latest, now) },
    {
      [isDose ? 'Log a dose' : 'Log it']: openItem(item),
      [`Edit the last ${isDose ? 'dose' : 'one'}`]: editRecord(latest),
      ...Object.fromEntries(
        actionsOf(item, now).map((one) => [one.name, formOf(one, item) ?? one]),
      ),
    },
  );
}

function ScheduleRow({ item, now }: { item: AgendaItem; now: Clock }) {
  const task = useTask();

  async function offerActions() {
    const chosen = item.kind === 'care' ? await askWhatToDo(item, now) : openItem(item);
    if (Array.isArray(chosen)) navigate(chosen);
    else if (chosen) await task.run(() => performAction(chosen, item, now));
  }

  return <ItemRow inFull item={item} text={describeOnSchedule(item, now)} onPress={offerActions} />;
}

const EMPTY = {
  icon: 'bell',
  title: 'Nothing scheduled',
  message: 'Add a vaccine or a dose, and it will show here.',
} as const;

/** Every series and prescription of a dog, however far off. `children` scroll above them. */
export function ScheduleList({ dog, children }: { dog: Dog; children: ReactNode }) {
  const now = useNow();
  const query = useScreenQuery(readSchedule, [dog.id, now.day], ['careRecords']);
  const items = query.data ? agendaOf(query.data, [dog], now) : [];
  return (
    <LazyList
      screenful={4}
      items={items}
      renderItem={(item) => <ScheduleRow key={item.id} item={item} now={now} />}
      contentContainerStyle={[layout.page, layout.stack]}
      header={<View style={{ gap: 16, paddingBottom: 8 }}>{children}</View>}
      footer={query.data ? items.length === 0 && <Notice {...EMPTY} /> : <Pending query={query} />}
    />
  );
}
