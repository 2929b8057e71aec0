import type { ServerToClientEvents } from '@qafila/domain';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../context/SessionContext';

type EventPayload<Name extends keyof ServerToClientEvents> = Parameters<ServerToClientEvents[Name]>[0];

export function useServerEvent<Name extends keyof ServerToClientEvents>(
  eventName: Name,
  onEvent: (payload: EventPayload<Name>) => void,
): void {
  const { socket } = useSession().realtime;
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    function handleAnyEvent(receivedName: string, payload: EventPayload<Name>): void {
      if (receivedName === eventName) handleEvent(payload);
    }
    socket.onAny(handleAnyEvent);
    return () => void socket.offAny(handleAnyEvent);
  }, [eventName, socket]);
}
