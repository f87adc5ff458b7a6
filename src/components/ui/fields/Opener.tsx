import { useState, type ReactNode } from 'react';
import type { IconName } from '../../../config/icons';
import { Button } from '../Button';
import { ask } from '../dialogs';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useInputStyle, type FieldProps } from './Field';

type Props = FieldProps & { text: string; icon: IconName; onPress: () => void };

/** Looks like an input, and opens a picker. */
export function Opener({ label, error, text, icon, onPress }: Props) {
  const { box } = useInputStyle(error);
  return (
    <Touch aria-label={label} aria-valuetext={text} onPress={onPress} style={[layout.row, box]}>
      <Text style={layout.fill}>{text}</Text>
      <Icon name={icon} color="muted" size={20} />
    </Touch>
  );
}

type Draw<T> = (value: T, turn: (value: T) => void) => ReactNode;

function Wheel<T>({
  initial,
  draw,
  onDone,
}: {
  initial: T;
  draw: Draw<T>;
  onDone: (value: T) => void;
}) {
  const [value, turn] = useState(initial);
  return (
    <>
      {draw(value, turn)}
      <Button label="Done" onPress={() => onDone(value)} />
    </>
  );
}

/** Shows one of iOS's wheels in the dialog, so that the values it turns past never reach the form. */
export const askWithWheel = <T,>(title: string, initial: T, draw: Draw<T>) =>
  ask<T>({ title }, (answer) => <Wheel initial={initial} draw={draw} onDone={answer} />);
