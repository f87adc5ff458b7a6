import type { ComponentProps } from 'react';
import { Pending } from './Pending';
import { Screen } from './Screen';
import { BackButton } from './BackButton';

/** Stands in for a form until what it starts from has been read. */
export const LoadingScreen = (props: ComponentProps<typeof Pending>) => (
  <Screen header={<BackButton />}>
    <Pending {...props} />
  </Screen>
);
