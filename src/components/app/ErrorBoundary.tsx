import { Component, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { dismissDialog } from '@/components/ui/DialogHost';
import { explain } from '@/components/ui/failures';
import { Page, Screen } from '@/components/ui/Screen';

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
    return (
      <Screen>
        <Page>
          <Notice
            icon="alert"
            title="Something went wrong"
            message={`${explain(caught.error)} What you had saved is still there.`}
          >
            <Button label="Back to Home" onPress={() => this.setState({ caught: null })} />
          </Notice>
        </Page>
      </Screen>
    );
  }
}
