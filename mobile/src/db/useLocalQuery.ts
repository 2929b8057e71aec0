import { useMemo } from 'react';

import { useSession } from '../context/SessionContext';
import { useObservable } from '../hooks/useObservable';

import type { AccountDatabase } from './accountDatabase';

/** Reads SQLite synchronously, and again after each notifyChange(topic). `readValue` must be a stable function. */
export function useLocalQuery<Value>(topic: string, readValue: (database: AccountDatabase) => Value): Value {
  const { database } = useSession();
  const changeCount = useObservable(database.observeChanges(topic));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- changeCount invalidates the memoised read.
  return useMemo(() => readValue(database), [database, readValue, changeCount]);
}
