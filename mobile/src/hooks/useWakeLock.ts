import { MINUTE_MS } from '@qafila/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';

/** Longer than a circuit on the crowded roof, and short enough that a forgotten phone keeps its battery. */
const IDLE_TIMEOUT_MS = 40 * MINUTE_MS;

/** Keeps the screen on while the calling screen is focused. A new `tag` restarts the timeout; null releases the lock. */
export function useWakeLock(tag: string | null): void {
  const { wakeLock, crashReporter } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (tag === null) return undefined;
      const releaseLock = (): void => void wakeLock.release(tag).catch(crashReporter.reportError);
      wakeLock.acquire(tag).catch(crashReporter.reportError);
      const timer = setTimeout(releaseLock, IDLE_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        releaseLock();
      };
    }, [tag, wakeLock, crashReporter]),
  );
}
