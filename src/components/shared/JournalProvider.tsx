import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { onChange } from '../../services/journal/changes';
import { currentDay, watchClock } from '../../services/device/clock';
import type { Day } from '../../utils/dates';
import type { Dog, Settings } from '../../utils/records';
import { PhotosProvider } from './PhotosProvider';

type Household = { dogs: Dog[]; settings: Settings };

type Journal = Household & {
  today: Day;
  /** The dog that Home and the Log show, or null for all. */
  selectedId: string | null;
  shownDogs: Dog[];
  select: (dogId: string | null) => void;
};

const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = useContext(JournalContext);
  if (!journal) throw new Error('useJournal needs a JournalProvider above it.');
  return journal;
}

export function JournalProvider({ dogs, settings, children }: Household & { children: ReactNode }) {
  const [today, setToday] = useState(currentDay);
  const [wantedId, select] = useState<string | null>(null);

  useEffect(() => watchClock(), []);
  useEffect(() => onChange(['clock'], () => setToday(currentDay())), []);

  const journal = useMemo(() => {
    const selected = dogs.find(({ id }) => id === wantedId);
    return {
      dogs,
      settings,
      today,
      select,
      selectedId: selected?.id ?? null,
      shownDogs: selected ? [selected] : dogs,
    };
  }, [dogs, settings, today, wantedId]);

  return (
    <JournalContext value={journal}>
      <PhotosProvider>{children}</PhotosProvider>
    </JournalContext>
  );
}
