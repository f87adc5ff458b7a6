import { Platform } from 'react-native';
import { BackupButton } from '../shared/BackupButton';
import { RestoreButton } from '../shared/RestoreButton';
import { explain } from '../ui/failures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page, Screen } from '../ui/Screen';

const inBrowser = Platform.OS === 'web';

const ADVICE = inBrowser
  ? 'It can be open in only one browser tab at a time. Close the other tab, then retry.'
  : 'Don’t uninstall the app: that would erase it.';

export function OpenFailedScreen({ error, retry }: { error: unknown; retry: () => void }) {
  return (
    <Screen>
      <Page>
        <Notice
          icon="alert"
          title="Your journal couldn’t be opened"
          message={`${explain(error)} ${ADVICE} Nothing has been changed.`}
        >
          {/* The browser's SQLite worker does not recover from a failed start. */}
          <Button label="Retry" onPress={inBrowser ? () => location.reload() : retry} />
          <BackupButton kind="soft" />
          <RestoreButton />
        </Notice>
      </Page>
    </Screen>
  );
}
