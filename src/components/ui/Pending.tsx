import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { explain } from './failures';
import { Notice } from './Notice';
import { useColors } from './useColors';

/** Most reads are done sooner than this many milliseconds, and a spinner would only flicker. */
const PATIENCE = 300;

function Spinner() {
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE);
    return () => clearTimeout(timer);
  }, []);
  return (
    slow && <ActivityIndicator aria-label="Loading" color={colors.accent} style={{ padding: 28 }} />
  );
}

/** Stands in for what a query has not delivered. A failed read never passes for an empty list. */
export function Pending({
  query,
}: {
  query: { failed: boolean; error: unknown; retry: () => void };
}) {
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
