import { StyleSheet, View } from 'react-native';
import { confirmDose } from '@/components/shared/care/confirmDose';
import { editRecord, navigate } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { memoByValue, Phrase, Row } from '@/components/ui/Row';
import { Steady } from '@/components/ui/Steady';
import { offerUndo, useTask } from '@/components/ui/tasks';
import { Icon, layout, Text } from '@/components/ui/themed';
import { deleteRecord } from '@/services/journal/care';
import { logDose, skipDose } from '@/services/journal/doses';
import { savePrescription } from '@/services/journal/prescriptions';
import { describeDay, describeLine, describeMoment } from '@/utils/agenda/doseText';
import { describeWhen } from '@/utils/agenda/dueText';
import type { Clock } from '@/utils/basics/dates';
import { spoken } from '@/utils/basics/text';
import type { Answer, DoseLine, LineButton } from '@/utils/prescriptions/doseLines';
import type { DueDose } from '@/utils/prescriptions/dueDoses';

type Props = {
  dogId: string;
  prescriptionId: string;
  line: DoseLine;
  startsDay: boolean;
  /** Whether it was answered on this visit to the screen. */
  isHeld: boolean;
  now: Clock;
  hold: (answer: Answer) => void;
};

const TONES = {
  given: 'quiet',
  skipped: 'quiet',
  paused: 'quiet',
  due: 'accent',
  missed: 'caution',
  unlogged: undefined,
  ahead: undefined,
} as const;

const styles = StyleSheet.create({
  day: { paddingTop: 6, paddingBottom: 4, paddingLeft: 10 },
  buttons: { justifyContent: 'flex-end', paddingLeft: 8, marginVertical: -4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});

function DoseRowView({ dogId, prescriptionId, line, startsDay, isHeld, now, hold }: Props) {
  const task = useTask();
  const { title, outcome, isLate } = describeLine(line, now);
  const day = describeDay(line.day, now.day);
  const { due, status, buttons } = line;
  const tone = isLate ? 'overdue' : TONES[status];

  /** `stored` shows at once, and `undo` takes it back. */
  function settle(done: string, stored: Omit<Answer, 'line'>, undo: () => Promise<unknown>) {
    hold({ line, ...stored });
    offerUndo(done, () => undo().then(() => hold({ line })));
  }

  async function answer(due: DueDose, button: LineButton) {
    const which = `the dose due ${describeMoment(due, now)}`;
    if (button === 'Skip') {
      const { before, after } = await skipDose(prescriptionId, due);
      const undo = () => savePrescription({ prescription: before, firstDose: null });
      return settle(`Skipped ${which}`, { prescription: after }, undo);
    }
    const dose = await logDose(prescriptionId, due, button, confirmDose);
    if (dose) settle(`Logged ${which}`, { dose }, () => deleteRecord(dose.id));
  }

  const open = () =>
    navigate(
      line.status === 'given'
        ? editRecord(line.dose)
        : ['EditDose', { dogId, prescriptionId, due: line.due }],
    );

  const action = due && buttons.length > 0 && (
    <View style={[layout.chips, styles.buttons]}>
      {buttons.map((button) => (
        <Button
          key={button}
          kind="outlined"
          label={button}
          spokenLabel={`${button}: ${describeWhen(due, now)}`}
          small
          onPress={() => task.run(() => answer(due, button))}
        />
      ))}
    </View>
  );

  return (
    <Steady isHeld={isHeld}>
      {startsDay && (
        <Text type="label" color="muted" role="heading" style={styles.day}>
          {day}
        </Text>
      )}
      <Row
        leading={null}
        tone={tone}
        trailing={status === 'given' ? <Icon name="check" color="muted" /> : undefined}
        action={action}
        wordsWidth={140}
        spokenLabel={spoken(day, title, outcome)}
        onPress={open}
      >
        <View style={styles.words}>
          <Phrase type="strong" color={tone === 'quiet' ? 'muted' : 'text'}>
            {title}
          </Phrase>
          <Phrase type="label" color={tone && tone !== 'quiet' ? tone : 'muted'}>
            {outcome}
          </Phrase>
        </View>
      </Row>
    </Steady>
  );
}

export const DoseRow = memoByValue(DoseRowView);
