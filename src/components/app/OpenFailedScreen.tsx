import { Platform } from 'react-native';
import { BackupButton } from '../shared/BackupButton';
import { RestoreButton } from '../shared/RestoreButton';
import { explain } from '../ui/failures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page, Screen } from '../ui/Screen';

const KEEP_THE_APP = Platform.OS === 'web' ? '' : ' Don’t uninstall the app: that would erase it.';

export function OpenFailedScreen({ error, retry }: { error: unknown; retry: () => void }) {
  return (
    <Screen>
      <Page>
        <Notice
          icon="alert"
          title="Your journal couldn’t be opened"
          message={`${explain(error)}${KEEP_THE_APP} Nothing has been changed.`}
        >
          <Button label="Retry" onPress={retry} />
          <BackupButton kind="soft" />
          <RestoreButton />
        </Notice>
      </Page>
    </Screen>
  );
}
