import { useEffect, useState } from 'react';
import { onChange } from '@/services/changes';
import { currentTime } from '@/services/device/clock';

const MINUTE = 60_000;

/** The day and time, to the minute. */
export function useNow() {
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
  return now;
}
