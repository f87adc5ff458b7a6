import { useEffect, useState } from 'react';
import { onChange } from '../../services/changes';
import { toWallTime } from '../../utils/basics/dates';

const MINUTE = 60_000;

const readClock = () => toWallTime(new Date());

/** The day and time, to the minute. */
export function useNow() {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
      const next = readClock();
      setNow((shown) => (shown.day === next.day && shown.time === next.time ? shown : next));
    }
    tick();
    const stop = onChange(['clock'], tick);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
  return now;
}
