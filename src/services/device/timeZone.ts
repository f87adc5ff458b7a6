import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

// Hermes keeps every Date in the zone that it started in, so a change of zone needs a new start.

/** In milliseconds: long enough to read "Saved", and for one native call to lead to the next. */
const PAUSE = { screen: 3000, native: 300 };

const liveZone = () => getCalendars()[0].timeZone;

const holds = new Set<() => void>();
let reloadIfMoved: (() => void) | undefined;

/** Keeps the app from starting again while that would lose something. Returns the way to let go. */
export function holdReload(pause = PAUSE.screen): () => void {
  function release() {
    if (holds.delete(release) && holds.size === 0) reloadIfMoved?.();
  }
  holds.add(release);
  return () => void (reloadIfMoved ? setTimeout(release, pause) : release());
}

/** On iOS, starting again in the middle of a native call can crash. */
export const whileNative = <T>(work: Promise<T>) => work.finally(holdReload(PAUSE.native));

/**
 * Call it once, outside React: Android can destroy the activity, and all components with it, and keep
 * Hermes. Returns the way to stop.
 */
export function followTimeZone(): () => void {
  const zoneAtLaunch = liveZone();
  const hasMoved = () => liveZone() !== zoneAtLaunch;
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || !hasMoved()) return;
    reloadIfMoved = () => {
      reloadIfMoved = undefined;
      if (hasMoved()) void reloadAppAsync('The time zone changed');
    };
    holdReload(PAUSE.native)();
  });
  return () => {
    reloadIfMoved = undefined;
    holds.clear();
    foreground.remove();
  };
}
