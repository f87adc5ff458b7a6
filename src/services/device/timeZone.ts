import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/** Long enough to read "Saved", and for one dialog to lead to the next, in milliseconds. */
const PAUSE = 3000;

const liveZone = () => getCalendars()[0].timeZone;

let holds = 0;
let onRelease: (() => void) | undefined;

/** Keeps the app from starting again while that would lose something. Returns the way to let go. */
export function holdReload(): () => void {
  holds++;
  return () => {
    holds--;
    onRelease?.();
  };
}

/**
 * Starts the app again after a change of time zone, since Hermes keeps every Date in the zone that
 * it started in. Returns the way to stop.
 */
export function followTimeZone(): () => void {
  const zoneAtLaunch = liveZone();
  let timer: ReturnType<typeof setTimeout>;
  const reloadIfMoved = () => {
    if (holds === 0 && liveZone() !== zoneAtLaunch) void reloadAppAsync('The time zone changed');
  };
  onRelease = () => {
    clearTimeout(timer);
    timer = setTimeout(reloadIfMoved, PAUSE);
  };
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && reloadIfMoved(),
  );
  return () => {
    onRelease = undefined;
    clearTimeout(timer);
    foreground.remove();
  };
}
