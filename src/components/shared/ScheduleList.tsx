import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { readSeries } from '../../services/journal/series';
import { agendaOf, describeItem, type AgendaItem } from '../../utils/agenda/lists';
import { formatDay, type WallTime } from '../../utils/basics/dates';
import { describeRhythm } from '../../utils/care/series';
import type { Dog } from '../../utils/model/records';
import { careTitle } from '../../utils/model/careKind';
import { dotted } from '../../utils/basics/text';
import { Button } from '../ui/Button';
import { ask } from '../ui/dialogs';
import { RoundIcon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { LazyList } from '../ui/LazyList';
import { Notice } from '../ui/Notice';
import { Pending } from '../ui/Pending';
import { Row } from '../ui/Row';
import { useTask } from '../ui/useTask';
import { useJournal } from './JournalProvider';
import { planActions } from './planActions';
import { useNow } from './useNow';
import { useScreenQuery } from './useQuery';

const CHANGES = ['careRecords'] as const;

function ScheduleRow({ item, now }: { item: AgendaItem; now: WallTime }) {
  const navigation = useNavigation();
  const { hour12 } = useJournal();
  const task = useTask();
  const { series, dog, due } = item;
  const { plan, latest } = series;
  const dogId = dog.id;
  const { title, date, late } = describeItem(item, now, hour12);
  const lastGiven = `Last given ${formatDay(latest.dateGiven)}`;

  async function offerActions() {
    const choices = Object.entries({
      'Log a dose': () => navigation.navigate('EditCare', { dogId, last: latest }),
      'Edit the last dose': () => navigation.navigate('EditCare', { dogId, stored: latest }),
    }).concat(
      planActions(series, dog, now).map((action) => [
        action.label,
        () =>
          void ('route' in action
            ? navigation.navigate(action.route, { dogId, series })
            : task.run(action.run)),
      ]),
    );
    const chosen = await ask<() => void>(
      { title: careTitle(latest), message: lastGiven },
      (answer) =>
        choices.map(([label, act], index) => (
          <Button
            key={label}
            kind={index ? 'soft' : 'filled'}
            label={label}
            onPress={() => answer(act)}
          />
        )),
    );
    chosen?.();
  }

  return (
    <Row
      leading={<RoundIcon name={due ? 'bell' : 'careRecords'} />}
      title={title}
      details={[
        dotted(
          date,
          describeRhythm(series, dog, hour12),
          plan.lastDay && `until ${formatDay(plan.lastDay)}`,
        ),
        lastGiven,
      ]}
      tone={late ? 'overdue' : undefined}
      onPress={offerActions}
    />
  );
}

/** Every series of a dog, however far off. `children` scroll above them. */
export function ScheduleList({ dog, children }: { dog: Dog; children: ReactNode }) {
  const now = useNow();
  const query = useScreenQuery(
    useCallback(() => readSeries(dog.id, now.day), [dog.id, now.day]),
    CHANGES,
  );
  return (
    <LazyList
      items={agendaOf(query.data ?? [], [dog], now)}
      renderItem={(item) => <ScheduleRow key={item.series.key} item={item} now={now} />}
      contentContainerStyle={[layout.page, layout.stack]}
      header={<View style={{ gap: 16, paddingBottom: 8 }}>{children}</View>}
      footer={
        !query.data ? (
          <Pending query={query} />
        ) : (
          query.data.length === 0 && (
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
