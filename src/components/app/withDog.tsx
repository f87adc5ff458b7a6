import type { ComponentType } from 'react';
import type { Dog } from '../../utils/model/records';
import { useJournal } from '../shared/JournalProvider';

/** Looks up the dog that a route names. A deleted dog's screens are blank as they close. */
export function withDog<Params extends { dogId: string }>(
  Screen: ComponentType<Params & { dog: Dog }>,
) {
  return function DogScreen({ route: { params } }: { route: { params: Params } }) {
    const dog = useJournal().dogs.find(({ id }) => id === params.dogId);
    // Two quick taps on different rows reuse the route. The key keeps one's draft from being saved over the other.
    return dog ? <Screen key={JSON.stringify(params)} {...params} dog={dog} /> : null;
  };
}
