import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';
import { useColors } from './useColors';
import { useElapsed } from './useElapsed';

/** Most reads are done sooner than this many milliseconds, and a spinner would only flicker. */
const PATIENCE = 300;

function Spinner() {
  const colors = useColors();
  const slow = useElapsed(PATIENCE);
  return (
    slow && <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ padding: 28 }} />
  );
}

/** Stands in for what a query has not delivered. A failed read never passes for an empty list. */
export function Pending({ query }: { query: { failed: boolean; retry: () => void } }) {
  if (!query.failed) return <Spinner />;
  return (
    <Notice
      icon="alert"
      title="This couldn’t be read"
      message="Your records have not been changed."
    >
      <Button label="Retry" onPress={query.retry} />
    </Notice>
  );
}
