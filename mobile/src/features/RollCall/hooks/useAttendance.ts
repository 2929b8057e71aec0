import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { readPresentIds, ROLL_CALLS_TOPIC, writePresentIds } from '../../../services/local/rollCallStore';
import { createObservable, type Observable } from '../../../utils/createObservable';

export interface Attendance {
  /** An observable, not React state, so that a change re-renders only the components that subscribe to it. */
  presentIds: Observable<ReadonlySet<string>>;
  markPresent: (travellerIds: string[]) => void;
  markMissing: (travellerId: string) => void;
}

/** Each change is written to SQLite before it is shown. */
export function useAttendance(rollCallId: string): Attendance {
  const { t } = useTranslation();
  const { database, reportUnexpectedError } = useSession();
  const showToast = useToast();

  // The list of roll calls reads its totals again when this screen loses focus.
  useFocusEffect(useCallback(() => () => database.notifyChange(ROLL_CALLS_TOPIC), [database]));

  return useMemo(() => {
    const presentIds = createObservable(readPresentIds(database, rollCallId));

    function savePresentIds(travellerIds: string[]): void {
      const nextPresentIds = new Set(travellerIds);
      try {
        writePresentIds(database, rollCallId, nextPresentIds);
        presentIds.setValue(nextPresentIds);
      } catch (error) {
        reportUnexpectedError(error);
        showToast(t('rollCall.saveFailed'), 'error');
      }
    }

    return {
      presentIds,
      markPresent: (travellerIds) => savePresentIds([...presentIds.getValue(), ...travellerIds]),
      markMissing: (travellerId) => savePresentIds([...presentIds.getValue()].filter((id) => id !== travellerId)),
    };
  }, [database, reportUnexpectedError, rollCallId, showToast, t]);
}
