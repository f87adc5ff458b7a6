import type { ComponentProps } from 'react';
import { Pending } from './Pending';
import { Screen } from './Screen';
import { BackButton } from './BackButton';
import { useSlow } from './useSlow';

/** Stands in for a form until what it starts from has been read. */
export function LoadingScreen({ query }: ComponentProps<typeof Pending>) {
  const slow = useSlow();
  return (
    (slow || query.failed) && (
      <Screen header={<BackButton />}>
        <Pending query={query} />
      </Screen>
    )
  );
}
