import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDay, formatTime, type WallTime } from '../../../utils/basics/dates';
import type { Series } from '../../../utils/care/series';
import type { Dog } from '../../../utils/model/records';
import { dotted } from '../../../utils/basics/text';
import { useJournal } from '../../shared/JournalProvider';
import { planActions, type PlanAction } from '../../shared/planActions';
import { Button } from '../../ui/Button';
import { RoundIcon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { useTask } from '../../ui/useTask';

type Props = { series: Series; dog: Dog; now: WallTime; mayLeave: () => Promise<boolean> };

/**
 * Heads the form for a series' next dose: when the last was given, and what can be done in place of
 * recording one. Each of those ends the form, whose plan would otherwise be out of date.
 */
export function LastDose({ series, dog, now, mayLeave }: Props) {
  const navigation = useNavigation();
  const { hour12 } = useJournal();
  const task = useTask();
  const { latest } = series;
  const { dateGiven, timeGiven, dose } = latest;
  const open = (route: string, params: object) =>
    navigation.dispatch(StackActions.replace(route, { dogId: dog.id, ...params }));

  const act = (action: PlanAction) =>
    task.run(async () => {
      if ('route' in action) open(action.route, { series });
      else if ((await mayLeave()) && (await action.run())) navigation.goBack();
    });

  return (
    <View style={layout.stack}>
      <Row
        leading={<RoundIcon name="careRecords" />}
        title={`Last given ${dateGiven === now.day ? 'today' : formatDay(dateGiven)}`}
        details={[dotted(timeGiven && formatTime(timeGiven, hour12), dose)]}
        onPress={() => open('EditCare', { stored: latest })}
      />
      <View style={layout.wrap}>
        {planActions(series, dog, now).map((action) => (
          <Button
            key={action.label}
            kind="soft"
            label={action.label}
            style={layout.grow}
            onPress={() => act(action)}
          />
        ))}
      </View>
    </View>
  );
}
