import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { Icon, layout, Text, Touch } from '@/components/ui/themed';
import type { IconName } from '@/config/icons';
import { useInputStyle, type FieldProps } from './Field';

type Props = FieldProps & { text: string; icon: IconName; onPress: () => void };

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, error, text, icon, onPress }: Props) {
  const { box } = useInputStyle(error);
  return (
    <Touch aria-label={label} aria-valuetext={text} onPress={onPress} style={[layout.row, box]}>
      <Text style={layout.fill}>{text}</Text>
      <Icon name={icon} color="muted" size={20} />
    </Touch>
  );
}

type Draw<T> = (value: T, turn: (value: T) => void) => ReactNode;

type WheelProps<T> = { initial: T; draw: Draw<T>; onDone: (value: T) => void };

function Wheel<T>({ initial, draw, onDone }: WheelProps<T>) {
  const [value, turn] = useState(initial);
  return (
    <>
      {draw(value, turn)}
      <Button kind="filled" label="Done" onPress={() => onDone(value)} />
    </>
  );
}

/** Shows one of iOS's wheels in the dialog, so that the values it turns past never reach the form. */
export const askWithWheel = <T,>(title: string, initial: T, draw: Draw<T>) =>
  ask<T>({ title }, (answer) => <Wheel initial={initial} draw={draw} onDone={answer} />);
