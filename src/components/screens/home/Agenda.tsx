import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useAnswered } from '@/components/shared/journal/useAnswered';
import { RemindersBanner } from '@/components/shared/reminders/RemindersBanner';
import { navigate } from '@/components/shared/routes';
import { Banner, Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { LazyList } from '@/components/ui/LazyList';
import { layout, Text } from '@/components/ui/themed';
import { COMING_UP_DAYS } from '@/config/limits';
import type { readHome } from '@/services/journal/schedule';
import { agendaOf, type AgendaItem } from '@/utils/agenda/items';
import { groupAgenda, isEasyToMiss } from '@/utils/agenda/lists';
import type { Clock } from '@/utils/basics/dates';
import { formatNearDay, linesOf, listed, plural } from '@/utils/basics/text';
import type { Dog } from '@/utils/model/records';
import { AllFineButton, CheckInRow, DueRow, MisdatedRow, type Answered } from './HomeRows';
import { BackupNudge, MoreRemindersOffer } from './offers';

type Props = { home: Awaited<ReturnType<typeof readHome>>; now: Clock };

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between', paddingTop: 8 },
});

type HeadingProps = ComponentProps<typeof Text> & { title: string; action?: ReactNode };

const Heading = ({ title, action, ...look }: HeadingProps) => (
  <View style={[layout.wrap, styles.heading]}>
    <Text type="heading" {...look}>
      {title}
    </Text>
    {action}
  </View>
);

const Banners = () => (
  <View style={layout.stack}>
    <RemindersBanner />
    <BackupNudge />
  </View>
);

function describeUnvaccinated(dogs: Dog[]): string {
  const names = dogs.length > 3 ? plural(dogs.length, 'dog') : listed(dogs.map(({ name }) => name));
  return `No vaccine is recorded for ${names}.`;
}

const AddVaccine = ({ dog }: { dog: Dog }) => (
  <Button label="Add a vaccine" onPress={() => navigate(['EditCare', { dogId: dog.id }])} />
);

/** A dog with no vaccine on record isn't caught up in the way that a tick would say. */
function CaughtUp({ next, unvaccinated }: { next?: AgendaItem; unvaccinated: Dog[] }) {
  const { today, shownDogs } = useJournal();
  const [first] = unvaccinated;
  const whose = shownDogs.length > 1 && next ? ` for ${next.dog.name}` : '';
  const after =
    next?.due && `After that: ${next.name}${whose} on ${formatNearDay(next.due.day, today)}.`;
  const message = linesOf(
    first && describeUnvaccinated(unvaccinated),
    (!first || after) && `Nothing is due in the next ${COMING_UP_DAYS} days. ${after ?? ''}`.trim(),
  );
  return (
    <Notice icon={first ? 'vaccine' : 'check'} title="All caught up." message={message}>
      {first && <AddVaccine dog={first} />}
    </Notice>
  );
}

/** Overdue, Today and Coming up, as one list. */
export function Agenda({ home, now }: Props) {
  const { shownDogs, settings } = useJournal();
  const [answered, setAnswered] = useAnswered<Answered>();
  const hold = (id: string, one: Answered | null) =>
    setAnswered((all) => [...all.filter(({ item }) => item.id !== id), ...(one ? [one] : [])]);
  const held = answered.map(({ item }) => item);
  const items = agendaOf(home, shownDogs, now, held);
  const { misdated, overdue, today, comingUp, later } = groupAgenda(items, now);
  const offersMore = settings.missedCare === null && items.some((item) => isEasyToMiss(item, now));
  const checkIns = new Map(home.checkIns.map((checkIn) => [checkIn.dogId, checkIn]));
  const waiting = shownDogs.filter(({ id }) => !checkIns.has(id));
  const isCaughtUp = [misdated, overdue, today, comingUp].every(({ length }) => length === 0);

  const vaccinated = new Set(
    home.series.flatMap(({ latest }) => (latest.subtype ? latest.dogId : [])),
  );
  const unvaccinated = shownDogs.filter(({ id }) => !vaccinated.has(id));

  const allFine = waiting.length > 0 && <AllFineButton dogs={waiting} />;
  const rows = (list: AgendaItem[]) =>
    list.map((item) => (
      <DueRow
        key={item.id}
        item={item}
        answered={answered.find((one) => one.item === item)}
        now={now}
        hold={hold}
      />
    ));
  const lines = [
    ...misdated.map(
      ({ misdated: record, dog }) =>
        record && <MisdatedRow key={record.id} record={record} dog={dog} />,
    ),
    overdue.length > 0 && <Heading key="overdue" title="Overdue" color="overdue" />,
    ...rows(overdue),
    <Heading key="today" title="Today" action={today.length === 0 && allFine} />,
    ...rows(today),
    // Beside a heading above doses, All fine would seem to speak of them too.
    today.length > 0 && (
      <Heading key="checkIns" title="Check-in" type="label" color="muted" action={allFine} />
    ),
    ...shownDogs.map((dog) => <CheckInRow key={dog.id} dog={dog} checkIn={checkIns.get(dog.id)} />),
    offersMore && <MoreRemindersOffer key="offer" />,
    comingUp.length > 0 && <Heading key="comingUp" title="Coming up" />,
    ...rows(comingUp),
    !isCaughtUp && unvaccinated[0] && (
      <Banner key="unvaccinated" icon="vaccine" title={describeUnvaccinated(unvaccinated)}>
        <AddVaccine dog={unvaccinated[0]} />
      </Banner>
    ),
    isCaughtUp && <CaughtUp key="caughtUp" next={later[0]} unvaccinated={unvaccinated} />,
  ];

  return (
    <LazyList
      items={lines.filter((line) => !!line)}
      renderItem={(line) => line}
      screenful={10}
      header={<Banners />}
      contentContainerStyle={[layout.page, layout.stack]}
    />
  );
}
