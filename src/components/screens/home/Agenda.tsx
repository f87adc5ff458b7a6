import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { RemindersBanner } from '@/components/shared/reminders/RemindersBanner';
import { Notice } from '@/components/ui/Block';
import { LazyList } from '@/components/ui/LazyList';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { COMING_UP_DAYS } from '@/config/limits';
import type { ColorRole } from '@/config/theme';
import type { readHome } from '@/services/journal/home';
import { agendaOf, type AgendaItem } from '@/utils/agenda/items';
import { groupAgenda, isEasyToMiss } from '@/utils/agenda/lists';
import { formatDay, type WallTime } from '@/utils/basics/dates';
import { AllFineButton, CheckInRow, DueRow, MisdatedRow } from './HomeRows';
import { BackupNudge, MoreRemindersOffer } from './offers';

type Props = { home: Awaited<ReturnType<typeof readHome>>; now: WallTime };

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between', paddingTop: 8 },
});

const Heading = ({
  title,
  color,
  children,
}: {
  title: string;
  color?: ColorRole;
  children?: ReactNode;
}) => (
  <View style={[layout.wrap, styles.heading]}>
    <Text type="heading" color={color}>
      {title}
    </Text>
    {children}
  </View>
);

const Banners = () => (
  <View style={layout.stack}>
    <RemindersBanner />
    <BackupNudge />
  </View>
);

function CaughtUp({ next }: { next?: AgendaItem }) {
  const message = next?.due
    ? `Nothing is due in the next ${COMING_UP_DAYS} days. After that: ${next.name} for ${next.dog.name} on ${formatDay(next.due.day)}.`
    : 'Add a vaccine or a dose, and it will show here when it is next due.';
  return <Notice icon="check" title="All caught up." message={message} />;
}

/** Overdue, Today and Coming up, as one list. */
export function Agenda({ home, now }: Props) {
  const { shownDogs, settings } = useJournal();
  const items = agendaOf(home, shownDogs, now);
  const { misdated, overdue, today, comingUp, later } = groupAgenda(items, now);
  const offersMore = settings.missedCare === null && items.some((item) => isEasyToMiss(item, now));
  const checkIns = new Map(home.checkIns.map((checkIn) => [checkIn.dogId, checkIn]));
  const waiting = shownDogs.filter(({ id }) => !checkIns.has(id));
  const isCaughtUp = [misdated, overdue, today, comingUp].every(({ length }) => length === 0);

  const rows = (list: AgendaItem[]) =>
    list.map((item) => <DueRow key={item.id} item={item} now={now} />);
  const lines = [
    ...misdated.map(
      ({ misdated: record, dog }) =>
        record && <MisdatedRow key={record.id} record={record} dog={dog} />,
    ),
    overdue.length > 0 && <Heading key="overdue" title="Overdue" color="overdue" />,
    ...rows(overdue),
    <Heading key="today" title="Today">
      {today.length === 0 && waiting.length > 0 && <AllFineButton dogs={waiting} />}
    </Heading>,
    ...rows(today),
    // Beside a heading above doses, All fine would seem to speak of them too.
    today.length > 0 && (
      <View key="checkIns" style={[layout.wrap, styles.heading]}>
        <Text type="label" color="muted">
          Check-in
        </Text>
        {waiting.length > 0 && <AllFineButton dogs={waiting} />}
      </View>
    ),
    ...shownDogs.map((dog) => <CheckInRow key={dog.id} dog={dog} checkIn={checkIns.get(dog.id)} />),
    offersMore && <MoreRemindersOffer key="offer" />,
    comingUp.length > 0 && <Heading key="comingUp" title="Coming up" />,
    ...rows(comingUp),
    isCaughtUp && <CaughtUp key="caughtUp" next={later[0]} />,
  ];

  return (
    <LazyList
      items={lines.filter((line) => !!line)}
      renderItem={(line) => line}
      screenful={9}
      header={<Banners />}
      contentContainerStyle={[layout.page, layout.stack]}
    />
  );
}
