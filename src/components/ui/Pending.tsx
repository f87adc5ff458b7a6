import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { explain } from './failures';
import { Notice } from './Notice';
import { Page } from './Screen';
import { useColors } from './useColors';
import { useSlow } from './useSlow';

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
      <Button label="Retry" onPress={query.retry} />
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
