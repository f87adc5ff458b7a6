import { Platform } from 'react-native';
import { BackupButton } from '@/components/shared/BackupButton';
import { RestoreButton } from '@/components/shared/RestoreButton';
import { Button } from '@/components/ui/Button';
import { explain } from '@/components/ui/failures';
import { Notice } from '@/components/ui/Notice';
import { Page, Screen } from '@/components/ui/Screen';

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
