import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';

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
