import { TOTAL_LAP_COUNT, type CounterKind } from '@qafila/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useConfirm } from '../../../context/ConfirmContext';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import type { AccountDatabase } from '../../../db/accountDatabase';
import { useLocalQuery } from '../../../db/useLocalQuery';
import { useWakeLock } from '../../../hooks/useWakeLock';
import type { HapticPattern } from '../../../services/device/feedback/FeedbackServices';
import {
  COUNTER_TOPIC,
  continueToSai,
  decrementCount,
  incrementCount,
  readCount,
  resetCount,
} from '../../../services/local/counterStore';
import { describeCount } from '../describeCount';

interface Counter {
  count: number;
  isFinished: boolean;
  countLap: () => void;
  undoLap: () => void;
  confirmReset: () => Promise<void>;
  continueToSai: () => void;
}

export function useCounter(kind: CounterKind): Counter {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { database, reportUnexpectedError } = useSession();
  const requestConfirmation = useConfirm();
  const readKindCount = useCallback((source: AccountDatabase) => readCount(source, kind), [kind]);
  const count = useLocalQuery(COUNTER_TOPIC, readKindCount);
  const isFinished = count === TOTAL_LAP_COUNT;

  useWakeLock(isFinished ? null : `counter-${kind}-${count}`);

  function announceCount(newCount: number, pattern: HapticPattern): void {
    haptics.playPattern(pattern).catch(reportUnexpectedError);
    AccessibilityInfo.announceForAccessibility(describeCount(t, kind, newCount));
  }

  return {
    count,
    isFinished,
    countLap() {
      const newCount = incrementCount(database, kind, new Date());
      announceCount(newCount, newCount === TOTAL_LAP_COUNT ? 'finish' : 'count');
    },
    undoLap: () => announceCount(decrementCount(database, kind), 'undo'),
    async confirmReset() {
      const isConfirmed = await requestConfirmation({
        title: t('rituals.counter.resetTitle'),
        message: isFinished ? t('rituals.counter.resetFinished') : t('rituals.counter.resetUnfinished'),
        confirmLabel: t('rituals.counter.resetConfirm'),
        isDestructive: !isFinished,
      });
      if (isConfirmed) resetCount(database, kind);
    },
    continueToSai: () => continueToSai(database),
  };
}
