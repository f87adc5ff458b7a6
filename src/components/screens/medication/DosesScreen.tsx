import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DogHeading } from '@/components/shared/dogs/DogAvatar';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useAnswered } from '@/components/shared/journal/useAnswered';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { ActionButtons } from '@/components/shared/reminders/ActionButtons';
import { formOf, performAction } from '@/components/shared/reminders/actions';
import { navigate, navigationRef, replace, type DogScreenProps } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { LazyList } from '@/components/ui/LazyList';
import { LoadingScreen } from '@/components/ui/Pending';
import { BackButton, Screen } from '@/components/ui/Screen';
import { Steady } from '@/components/ui/Steady';
import { Hint, layout, Text } from '@/components/ui/themed';
import { readDoses } from '@/services/journal/doses';
import type { Action } from '@/utils/agenda/actions';
import { medicineItem, type MedicineItem } from '@/utils/agenda/items';
import { describeOnDoses } from '@/utils/agenda/rowText';
import type { Clock } from '@/utils/basics/dates';
import { otherDoseOf } from '@/utils/forms/dose';
import {
  answersOf,
  doseLines,
  keepingPlaces,
  withAnswers,
  type Answer,
} from '@/utils/prescriptions/doseLines';
import { DoseRow } from './DoseRow';

const styles = StyleSheet.create({
  list: { gap: 4, paddingTop: 0 },
  actions: { flexGrow: 1, gap: 6 },
});

const CHECK_THE_AMOUNTS =
  'The amounts were taken from earlier doses. Compare them with the label under Change, and Save.';

function Directions({ item, now }: { item: MedicineItem; now: Clock }) {
  const { instructions, amountsToCheck } = item.medicine.prescription;
  return (
    <>
      <Text type="detail">{describeOnDoses(item, now)}</Text>
      {instructions && <Hint>{instructions}</Hint>}
      {amountsToCheck && (
        <Text type="label" color="caution">
          {CHECK_THE_AMOUNTS}
        </Text>
      )}
    </>
  );
}

/** With less width than this for the size of its text, wrapped buttons would leave no room for today's lines. */
const NARROW = 360;

function Buttons({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW ? (
    <ScrollView horizontal contentContainerStyle={styles.actions}>
      {children}
    </ScrollView>
  ) : (
    <View style={layout.chips}>{children}</View>
  );
}

/** A prescription's doses, a line for each, which the owner answers where it stands. */
export function DosesScreen({ dog, prescriptionId }: DogScreenProps<'Doses'>) {
  const now = useNow();
  const [weeks, setWeeks] = useState(1);
  const [answered, setAnswered] = useAnswered<Answer>();
  const query = useScreenQuery(readDoses, [prescriptionId, weeks, now.day], ['careRecords']);

  // Its form can delete it, or move its doses.
  const isGone = useIsFocused() && query.data === null;
  useEffect(() => void (isGone && navigationRef.goBack()), [isGone]);
  if (!query.data) return <LoadingScreen query={query} />;

  const { from, hasEarlier } = query.data;
  const medicine = withAnswers(query.data.medicine, answered, now.day);
  const item = medicineItem(medicine, dog, now);
  const lines = keepingPlaces(doseLines(medicine, from, now), answered, now);
  const otherDose = otherDoseOf(medicine, now);
  const hold = (answer: Answer) =>
    setAnswered((all) => [
      ...all.filter(({ line }) => answersOf(line) !== answersOf(answer.line)),
      answer,
    ]);

  async function act(action: Action) {
    const form = formOf(action, item);
    if (form) (action.name === 'Prescribe again' ? replace : navigate)(form);
    else if (await performAction(action, item, now)) setAnswered([]);
  }

  return (
    <Screen
      header={
        <>
          <BackButton />
          <DogHeading dog={dog} title={item.name} />
        </>
      }
      footer={
        <Buttons>
          {otherDose && (
            <Button
              small
              kind={otherDose === 'Log a dose' ? 'filled' : 'soft'}
              label={otherDose}
              style={layout.grow}
              onPress={() => navigate(['EditDose', { dogId: dog.id, prescriptionId }])}
            />
          )}
          <ActionButtons item={item} now={now} act={act} />
        </Buttons>
      }
    >
      <LazyList
        items={lines}
        screenful={8}
        renderItem={(line, index) => (
          <DoseRow
            key={index}
            dogId={dog.id}
            prescriptionId={prescriptionId}
            line={line}
            startsDay={line.day !== lines[index - 1]?.day}
            isHeld={answered.some((one) => answersOf(one.line) === answersOf(line))}
            now={now}
            hold={hold}
          />
        )}
        contentContainerStyle={[layout.page, styles.list]}
        header={
          <Steady isHeld={answered.length > 0}>
            <Directions item={item} now={now} />
          </Steady>
        }
        footer={
          hasEarlier ? (
            <Button label="Earlier" onPress={() => setWeeks(weeks + 1)} />
          ) : (
            lines.length === 0 && <Hint>No dose is logged yet.</Hint>
          )
        }
      />
    </Screen>
  );
}
