import { View } from 'react-native';
import { ActionButtons } from '@/components/shared/reminders/ActionButtons';
import { formOf, performAction } from '@/components/shared/reminders/actions';
import { editRecord, navigationRef, replace } from '@/components/shared/routes';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/themed';
import type { Action } from '@/utils/agenda/actions';
import { describeGiven } from '@/utils/agenda/dueText';
import type { CareItem } from '@/utils/agenda/items';
import type { Clock } from '@/utils/basics/dates';

type Props = { item: CareItem; now: Clock; mayLeave: () => Promise<boolean> };

/**
 * Heads the form for a next dose: when the last was given, and what can be done in place of
 * recording one. Each of those ends the form, which would otherwise be out of date.
 */
export function LastDose({ item, now, mayLeave }: Props) {
  const { latest } = item.series;

  async function act(action: Action) {
    const form = formOf(action, item);
    if (form) replace(form);
    else if ((await mayLeave()) && (await performAction(action, item, now))) navigationRef.goBack();
  }

  return (
    <View style={layout.stack}>
      <Row
        leading={null}
        title={describeGiven(latest, now)}
        details={[latest.dose]}
        onPress={() => replace(editRecord(latest))}
      />
      <View style={layout.chips}>
        <ActionButtons item={item} now={now} act={act} />
      </View>
    </View>
  );
}
