import { useDeferredValue, useState } from 'react';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { JournalProvider } from '@/components/shared/JournalProvider';
import { useQuery } from '@/components/shared/useQuery';
import { readHousehold } from '@/services/journal/dogs';
import { Navigator } from './Navigator';
import { OpenFailedScreen } from './OpenFailedScreen';

const CHANGES = ['dogs', 'settings'] as const;

/** Opens the journal, then shows the error, onboarding or the app. */
export function JournalGate() {
  const { data, failed, error, retry } = useQuery(readHousehold, CHANGES);
  const [addingDog, setAddingDog] = useState(false);
  const isStarted = useDeferredValue(true, false);

  if (failed) return <OpenFailedScreen error={error} retry={retry} />;
  if (data && !data.settings) return <OnboardingScreen onChoose={setAddingDog} />;
  // The navigator is built while the journal is opening, and gives way to its reads.
  return (
    (data || isStarted) && (
      <JournalProvider dogs={data?.dogs} settings={data?.settings}>
        <Navigator startOnAddDog={addingDog && data?.dogs.length === 0} />
      </JournalProvider>
    )
  );
}
