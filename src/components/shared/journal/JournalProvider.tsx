import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { PhotosProvider } from '@/components/shared/photos/usePhotos';
import { onChange } from '@/services/changes';
import { currentDay, currentTime, usesHour12, watchClock } from '@/services/device/clock';
import type { Clock, Day } from '@/utils/basics/dates';
import type { Dog, Settings } from '@/utils/model/records';

type Journal = {
  dogs: Dog[];
  settings: Settings;
  today: Day;
  /** Whether the phone shows times with AM and PM. */
  hour12: boolean;
  /** Those that are not archived. */
  activeDogs: Dog[];
  /** The dog that Home and the Log show, or null for all. */
  selectedId: string | null;
  shownDogs: Dog[];
  select: (dogId: string | null) => void;
};

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal needs a JournalProvider above it.');
  return journal;
}

type Props = { dogs: Dog[]; settings: Settings; children: ReactNode };

export function JournalProvider({ dogs, settings, children }: Props) {
  const [today, setToday] = useState(currentDay);
  const [hour12, setHour12] = useState(usesHour12);
  const [wantedId, select] = useState<string | null>(null);

  useEffect(() => watchClock(), []);
  useEffect(
    () =>
      onChange(['clock'], () => {
        setToday(currentDay());
        setHour12(usesHour12());
      }),
    [],
  );

  const activeDogs = dogs.filter(({ archivedOn }) => !archivedOn);
  const selected = activeDogs.find(({ id }) => id === wantedId);
  // The choice of a dog ends when it is archived, so that bringing it back hides no other.
  if (wantedId && !selected) select(null);
  const journal = {
    dogs,
    settings,
    today,
    hour12,
    activeDogs,
    select,
    selectedId: selected?.id ?? null,
    shownDogs: selected ? [selected] : activeDogs,
  };

  return (
    <JournalContext value={journal}>
      <PhotosProvider>{children}</PhotosProvider>
    </JournalContext>
  );
}

const MINUTE = 60_000;

/** The day and time, to the minute. */
export function useNow(): Clock {
  const [now, setNow] = useState(currentTime);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
      const next = currentTime();
      setNow((shown) => (shown.day === next.day && shown.time === next.time ? shown : next));
    }
    tick();
    const stop = onChange(['clock'], tick);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
  return { ...now, hour12: useJournal().hour12 };
}
