import { Platform } from 'react-native';
import { Refusal } from '../../utils/basics/refusal';
import { BackupButton } from '../shared/BackupButton';
import { RestoreButton } from '../shared/RestoreButton';
import { explain } from '../ui/failures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page, Screen } from '../ui/Screen';

const inBrowser = Platform.OS === 'web';

function describe(error: unknown) {
  if (!inBrowser) return `${explain(error)} Don’t uninstall the app: that would erase it.`;
  return error instanceof Refusal
    ? error.message
    : 'It can be open in only one browser tab at a time. Close the other tab, then retry.';
}

export function OpenFailedScreen({ error, retry }: { error: unknown; retry: () => void }) {
  return (
    <Screen>
      <Page>
        <Notice
          icon="alert"
          title="Your journal couldn’t be opened"
          message={`${describe(error)} Nothing has been changed.`}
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
