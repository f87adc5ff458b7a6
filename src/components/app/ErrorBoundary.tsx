import { Component, type ComponentProps, type ReactNode } from 'react';
import { navigate, navigationRef } from '@/components/shared/routes';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { dismissDialog } from '@/components/ui/DialogHost';
import { Page, Screen } from '@/components/ui/Screen';
import { explain } from '@/components/ui/tasks';

export const Stopped = (notice: Omit<ComponentProps<typeof Notice>, 'icon'>) => (
  <Screen>
    <Page>
      <Notice icon="alert" {...notice} />
    </Page>
  </Screen>
);

type State = { caught: { error: unknown } | null };

/** Stands in for what can't be drawn, and starts it afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { caught: null };

  static getDerivedStateFromError = (error: unknown): State => ({ caught: { error } });

  componentDidCatch() {
    dismissDialog();
  }

  goHome = () => {
    this.setState({ caught: null });
    if (navigationRef.isReady()) navigate(['Tabs', { screen: 'Home' }]);
  };

  render() {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    const message = `${explain(caught.error)} What you had saved is still there.`;
    return (
      <Stopped title="Something went wrong" message={message}>
        <Button kind="filled" label="Back to Home" onPress={this.goHome} />
      </Stopped>
    );
  }
}
