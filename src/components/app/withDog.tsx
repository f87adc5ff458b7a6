import type { ComponentType } from 'react';
import { useJournal } from '@/components/shared/JournalProvider';
import type { Dog } from '@/utils/model/records';

type Props<Params> = { params: Params; Screen: ComponentType<NoInfer<Params> & { dog: Dog }> };

function DogScreen<Params extends { dogId: string }>({ params, Screen }: Props<Params>) {
  const dog = useJournal().dogs.find(({ id }) => id === params.dogId);
  // Two quick taps on different rows reuse the route. The key keeps one's draft from being saved over the other.
  return dog ? <Screen key={JSON.stringify(params)} {...params} dog={dog} /> : null;
}

/** Draws a route's screen with the dog that it names. A deleted dog's screens are blank as they close. */
export function withDog<Params extends { dogId: string }>(screen: () => Props<Params>['Screen']) {
  return function drawScreen({ route }: { route: { params: Params } }) {
    return <DogScreen params={route.params} Screen={screen()} />;
  };
}
