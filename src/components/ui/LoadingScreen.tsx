import type { ComponentProps } from 'react';
import { BackButton } from './BackButton';
import { PendingPage } from './Pending';
import { Screen } from './Screen';
import { useSlow } from './useSlow';

/** Stands in for a form until what it starts from has been read. */
export function LoadingScreen({ query }: ComponentProps<typeof PendingPage>) {
  const slow = useSlow();
  return (
    (slow || query.failed) && (
      <Screen header={<BackButton />}>
        <PendingPage query={query} />
      </Screen>
    )
  );
}
