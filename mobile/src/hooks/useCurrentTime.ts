import { MINUTE_MS } from '@qafila/domain';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Updates at the start of each minute, and on a return to the foreground, because timers pause in the background. */
export function useCurrentTime(): Date {
  const { isInForeground } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => isInForeground.subscribe(() => setNow(new Date())), [isInForeground]);

  return now;
}
