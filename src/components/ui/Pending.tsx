import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { Notice } from './Block';
import { Button } from './Button';
import { BackButton, Page, Screen } from './Screen';
import { explain, useSlow } from './tasks';
import { useColors } from './themed';

type Props = { query: { failed: boolean; error: unknown; retry: () => void } };

function Spinner() {
  const colors = useColors();
  const slow = useSlow();
  return (
    slow && <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ padding: 28 }} />
  );
}

/** Stands in for what a query has not delivered. A failed read never passes for an empty list. */
export function Pending({ query }: Props) {
  if (!query.failed) return <Spinner />;
  return (
    <Notice
      icon="alert"
      title="This couldn’t be read"
      message={`${explain(query.error)} Your records have not been changed.`}
    >
      <Button kind="filled" label="Retry" onPress={query.retry} />
    </Notice>
  );
}

/** The same, in place of a screen's whole list. With large text, a failure has to scroll. */
export const PendingPage = ({ query }: Props) =>
  query.failed ? (
    <Page>
      <Pending query={query} />
    </Page>
  ) : (
    <Spinner />
  );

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
