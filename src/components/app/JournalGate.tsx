import { useState } from 'react';
import { Platform } from 'react-native';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { BackupButton } from '@/components/shared/backup/BackupButton';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { JournalProvider } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { Button } from '@/components/ui/Button';
import { explain } from '@/components/ui/tasks';
import { readHousehold } from '@/services/journal/household';
import { Stopped } from './ErrorBoundary';
import { Navigator } from './Navigator';

const KEEP_THE_APP = Platform.OS === 'web' ? '' : ' Don’t uninstall the app: that would erase it.';

/** Opens the journal, then shows the error, onboarding or the app. */
export function JournalGate() {
  const { data, failed, error, retry } = useQuery(readHousehold, [], ['dogs', 'settings']);
  const [addingDog, setAddingDog] = useState(false);

  if (failed) {
    const message = `${explain(error)}${KEEP_THE_APP} Nothing has been changed.`;
    return (
      <Stopped title="Your journal couldn’t be opened" message={message}>
        <Button kind="filled" label="Retry" onPress={retry} />
        <BackupButton />
        <RestoreButton />
      </Stopped>
    );
  }
  if (!data) return null;
  const { dogs, settings } = data;
  if (!settings) return <OnboardingScreen onChoose={setAddingDog} />;
  return (
    <JournalProvider dogs={dogs} settings={settings}>
      <Navigator startOnAddDog={addingDog && dogs.length === 0} />
    </JournalProvider>
  );
}
