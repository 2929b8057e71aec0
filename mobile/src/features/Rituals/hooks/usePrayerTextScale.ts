import { useSession } from '../../../context/SessionContext';
import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { readStoredValue, writeStoredValue } from '../../../services/local/keyValueStore';

const STORAGE_KEY = 'prayerTextScalePercent';

function readScalePercent(database: AccountDatabase): number {
  return Number(readStoredValue(database, STORAGE_KEY) ?? 100);
}

export function usePrayerTextScale(): { scalePercent: number; setScalePercent: (scalePercent: number) => void } {
  const { database } = useSession();
  return {
    scalePercent: useLocalQuery(STORAGE_KEY, readScalePercent),
    setScalePercent(scalePercent) {
      writeStoredValue(database, STORAGE_KEY, String(scalePercent));
      database.notifyChange(STORAGE_KEY);
    },
  };
}
