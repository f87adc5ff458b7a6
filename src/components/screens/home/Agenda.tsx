import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { COMING_UP_DAYS } from '../../../config/limits';
import type { ColorRole } from '../../../config/theme';
import type { readHome } from '../../../services/journal/home';
import { saveSettings } from '../../../services/journal/settings';
import { agendaOf, groupAgenda, type AgendaItem } from '../../../utils/agenda/lists';
import { formatDay, type WallTime } from '../../../utils/basics/dates';
import { careTitle } from '../../../utils/model/careKind';
import { BackupNudge } from '../../shared/BackupNudge';
import { RemindersBanner } from '../../shared/RemindersBanner';
import { useJournal } from '../../shared/JournalProvider';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/Toast';
import { useTask } from '../../ui/useTask';
import { AllFineButton, CheckInRow } from './CheckInRow';
import { DueRow, MisdatedRow } from './DueRow';

type Props = {
  home: Awaited<ReturnType<typeof readHome>>;
  now: WallTime;
  /** How many series after today `home` was read for, and the way to ask for more. */
  ahead: number;
  readFurther: () => void;
};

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

function KeepRemindingButton() {
  const task = useTask();
  async function keepReminding() {
    await saveSettings({ missedCare: 'keep' });
    toast('Missed care will notify again. Settings can change that.');
  }
  return <Button kind="plain" label="Keep reminding" onPress={() => task.run(keepReminding)} />;
}

function CaughtUp({ next }: { next?: AgendaItem }) {
  const message = next?.due
    ? `Nothing is due in the next ${COMING_UP_DAYS} days. After that: ${careTitle(next.series.latest)} for ${next.dog.name} on ${formatDay(next.due.day)}.`
    : 'Add a vaccine or a dose, and it will show here when it is next due.';
  return <Notice icon="check" title="All caught up." message={message} />;
}

/** Overdue, Today and Coming up, as one list that draws only what is near the screen. */
export function Agenda({ home, now, ahead, readFurther }: Props) {
  const { shownDogs, settings } = useJournal();
  const { misdated, overdue, today, comingUp, later } = groupAgenda(
    agendaOf(home.series, shownDogs, now),
    now,
  );
  const checkIns = new Map(home.checkIns.map((checkIn) => [checkIn.dogId, checkIn]));
  const waiting = shownDogs.filter(({ id }) => !checkIns.has(id));
  const isCaughtUp = [misdated, overdue, today, comingUp].every(({ length }) => length === 0);

  const rows = (items: AgendaItem[]) =>
    items.map((item) => <DueRow key={`${item.dog.id} ${item.series.key}`} item={item} now={now} />);
  const lines = [
    ...misdated.map(
      ({ series: { misdated: record }, dog }) =>
        record && <MisdatedRow key={record.id} record={record} dog={dog} />,
    ),
    overdue.length > 0 && (
      <Heading key="overdue" title="Overdue" color="overdue">
        {settings.missedCare === 'once' && <KeepRemindingButton />}
      </Heading>
    ),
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
    comingUp.length > 0 && <Heading key="comingUp" title="Coming up" />,
    ...rows(comingUp),
    isCaughtUp && <CaughtUp key="caughtUp" next={later[0]} />,
  ];

  return (
    <FlatList
      data={lines.filter((line) => !!line)}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      initialNumToRender={10}
      windowSize={3}
      onEndReached={() => home.series.length >= ahead && readFurther()}
      onEndReachedThreshold={1}
      ListHeaderComponent={RemindersBanner}
      ListFooterComponent={BackupNudge}
      contentContainerStyle={[layout.page, layout.stack]}
    />
  );
}
