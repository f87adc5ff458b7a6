import { Button } from '@/components/ui/Button';
import { useTask } from '@/components/ui/tasks';
import { layout } from '@/components/ui/themed';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import type { AgendaItem } from '@/utils/agenda/items';
import type { Clock } from '@/utils/basics/dates';

type Props = { item: AgendaItem; now: Clock; act: (action: Action) => Promise<unknown> };

/** What can be done to a reminder in place of logging a dose. */
export function ActionButtons({ item, now, act }: Props) {
  const task = useTask();
  return actionsOf(item, now).map((action) => (
    <Button
      key={action.name}
      label={action.name}
      small
      style={layout.grow}
      onPress={() => task.run(() => act(action))}
    />
  ));
}
