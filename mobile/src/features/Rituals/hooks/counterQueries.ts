import type { CounterKind } from '@qafila/domain';

import { useSession } from '../../../context/SessionContext';
import { useLocalQuery } from '../../../db/useLocalQuery';
import {
  COUNTER_TOPIC,
  listFinishedSessions,
  readSelectedKind,
  writeSelectedKind,
  type FinishedSession,
} from '../../../services/local/counterStore';

export function useCounterSelection(): { selectedKind: CounterKind; selectKind: (kind: CounterKind) => void } {
  const { database } = useSession();
  return {
    selectedKind: useLocalQuery(COUNTER_TOPIC, readSelectedKind),
    selectKind: (kind) => writeSelectedKind(database, kind),
  };
}

export function useFinishedSessions(): FinishedSession[] {
  return useLocalQuery(COUNTER_TOPIC, listFinishedSessions);
}
