import { useCallback } from 'react';

import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { readPresentIds, readRollCalls, ROLL_CALLS_TOPIC, type RollCall } from '../../../services/local/rollCallStore';

export interface RollCallResult {
  rollCall: RollCall;
  presentIds: ReadonlySet<string>;
}

/** Newest first. */
export function useRollCalls(tourId: string): RollCallResult[] {
  const readResults = useCallback(
    (database: AccountDatabase) =>
      readRollCalls(database, tourId).map((rollCall) => ({
        rollCall,
        presentIds: readPresentIds(database, rollCall.id),
      })),
    [tourId],
  );
  return useLocalQuery(ROLL_CALLS_TOPIC, readResults);
}
