import { useState } from 'react';
import { Platform } from 'react-native';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { BackupButton } from '@/components/shared/backup/BackupButton';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { JournalProvider } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { explain } from '@/components/ui/failures';
import { Page, Screen } from '@/components/ui/Screen';
import { readHousehold } from '@/services/journal/household';
import { Navigator } from './Navigator';

const KEEP_THE_APP = Platform.OS === 'web' ? '' : ' Don’t uninstall the app: that would erase it.';

function OpenFailedScreen({ error, retry }: { error: unknown; retry: () => void }) {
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

const CHANGES = ['dogs', 'settings'] as const;

/** Opens the journal, then shows the error, onboarding or the app. */
export function JournalGate() {
  const { data, failed, error, retry } = useQuery(readHousehold, CHANGES);
  const [addingDog, setAddingDog] = useState(false);

  if (failed) return <OpenFailedScreen error={error} retry={retry} />;
  if (!data) return null;
  const { dogs, settings } = data;
  if (!settings) return <OnboardingScreen onChoose={setAddingDog} />;
  return (
    <JournalProvider dogs={dogs} settings={settings}>
      <Navigator startOnAddDog={addingDog && dogs.length === 0} />
    </JournalProvider>
  );
}
