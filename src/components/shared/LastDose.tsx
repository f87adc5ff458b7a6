import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/useTask';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import { describeGiven } from '@/utils/agenda/dueText';
import type { AgendaItem } from '@/utils/agenda/items';
import type { WallTime } from '@/utils/basics/dates';
import { useJournal } from './JournalProvider';
import { formOf, performAction } from './performAction';
import { editRecord } from './routes';
import { useOpen } from './useOpen';

type Props = { item: AgendaItem; now: WallTime; mayLeave: () => Promise<boolean> };

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 10 } });

/**
 * Heads the form for a next dose: when the last was given, and what can be done in place of
 * recording one. Each of those ends the form, which would otherwise be out of date.
 */
export function LastDose({ item, now, mayLeave }: Props) {
  const navigation = useNavigation();
  const { replace } = useOpen();
  const { hour12 } = useJournal();
  const task = useTask();
  const { latest } = item;

  const act = (action: Action) =>
    task.run(async () => {
      const form = formOf(action, item);
      if (form) replace(form);
      else if ((await mayLeave()) && (await performAction(action, item, now, hour12)))
        navigation.goBack();
    });

  return (
    <View style={layout.stack}>
      {latest && (
        <Row
          leading={null}
          title={describeGiven(latest, now.day, hour12)}
          details={[latest.dose]}
          onPress={() => replace(editRecord(latest))}
        />
      )}
      <View style={layout.chips}>
        {actionsOf(item, now).map((action) => (
          <Button
            key={action.name}
            kind="soft"
            label={action.name}
            style={styles.action}
            onPress={() => act(action)}
          />
        ))}
      </View>
    </View>
  );
}
