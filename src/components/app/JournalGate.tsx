import { Component, useState, type ComponentProps, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { BackupButton } from '@/components/shared/backup/BackupButton';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { JournalProvider } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { dismissDialog } from '@/components/ui/DialogHost';
import { Page, Screen } from '@/components/ui/Screen';
import { explain } from '@/components/ui/tasks';
import { readHousehold } from '@/services/journal/household';
import { Navigator } from './Navigator';

const KEEP_THE_APP = Platform.OS === 'web' ? '' : ' Don’t uninstall the app: that would erase it.';

const Stopped = (notice: Omit<ComponentProps<typeof Notice>, 'icon'>) => (
  <Screen>
    <Page>
      <Notice icon="alert" {...notice} />
    </Page>
  </Screen>
);

/** Opens the journal, then shows the error, onboarding or the app. */
export function JournalGate() {
  const { data, failed, error, retry } = useQuery(readHousehold, [], ['dogs', 'settings']);
  const [addingDog, setAddingDog] = useState(false);

  if (failed) {
    const message = `${explain(error)}${KEEP_THE_APP} Nothing has been changed.`;
    return (
      <Stopped title="Your journal couldn’t be opened" message={message}>
        <Button label="Retry" onPress={retry} />
        <BackupButton kind="soft" />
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

type State = { caught: { error: unknown } | null };

/** Stands in for the app when a screen can't be drawn, and starts it afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { caught: null };

  static getDerivedStateFromError = (error: unknown): State => ({ caught: { error } });

  componentDidCatch() {
    dismissDialog();
  }

  render() {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    const message = `${explain(caught.error)} What you had saved is still there.`;
    return (
      <Stopped title="Something went wrong" message={message}>
        <Button label="Back to Home" onPress={() => this.setState({ caught: null })} />
      </Stopped>
    );
  }
}
