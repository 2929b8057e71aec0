import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

/** Calls `onCatchUp` whenever live events may have been missed: on each connection and return to the foreground. */
export function useCatchUp(onCatchUp: () => void): void {
  const { isInForeground } = useServices();
  const { socket } = useSession().realtime;
  const handleCatchUp = useEffectEvent(onCatchUp);

  useEffect(() => {
    const handleConnect = (): void => handleCatchUp();
    if (socket.connected) handleCatchUp();
    socket.on('connect', handleConnect);
    const unsubscribe = isInForeground.subscribe(() => isInForeground.getValue() && handleCatchUp());
    return () => {
      socket.off('connect', handleConnect);
      unsubscribe();
    };
  }, [isInForeground, socket]);
}
