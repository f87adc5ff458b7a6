import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { JournalContext, useJournal } from '@/components/shared/journal/JournalProvider';
import { layout } from '@/components/ui/themed';
import { InViewContext } from '@/components/ui/Toast';
import type { Dog } from '@/utils/model/records';
import { ErrorBoundary } from './ErrorBoundary';

// A browser then neither restyles a screen that is out of view nor moves the focus into it.
const COVERED = Platform.select<object>({
  web: { inert: true, style: [layout.fill, { contentVisibility: 'hidden' }] },
});

function Coverable({ children }: { children: ReactNode }) {
  const inView = useIsFocused();
  const journal = useJournal();
  // A screen that is out of view is redrawn after the one in view.
  const earlier = useDeferredValue(journal);
  return (
    <View style={layout.fill} {...(!inView && COVERED)}>
      <JournalContext value={inView ? journal : earlier}>
        <InViewContext value={inView}>{children}</InViewContext>
      </JournalContext>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <Coverable>{children}</Coverable>
);

type Props<Params> = { params: Params; Screen: ComponentType<NoInfer<Params> & { dog: Dog }> };

function DogScreen<Params extends { dogId: string }>({ params, Screen }: Props<Params>) {
  const dog = useJournal().dogs.find(({ id }) => id === params.dogId);
  // Two quick taps on different rows reuse the route. The key keeps one's draft from being saved over the other.
  return dog ? <Screen key={JSON.stringify(params)} {...params} dog={dog} /> : null;
}

/** Draws a route's screen with the dog that it names. A deleted dog's screens are blank as they close. */
export function withDog<Params extends { dogId: string }>(screen: Props<Params>['Screen']) {
  return function drawScreen({ route }: { route: { params: Params } }) {
    return <DogScreen params={route.params} Screen={screen} />;
  };
}

/** Tabs are drawn out of sight too, and one that fails there must not take Home or Backup with it. */
export const tabLayout = ({ children }: { children: ReactNode }) =>
  screenLayout({ children: <ErrorBoundary>{children}</ErrorBoundary> });
