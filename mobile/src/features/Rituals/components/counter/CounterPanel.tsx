import type { CounterKind } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../../components';
import { useCounter } from '../../hooks/useCounter';

import { CounterButton } from './CounterButton';

export function CounterPanel({ kind }: { kind: CounterKind }): ReactElement {
  const { t } = useTranslation();
  const { count, isFinished, countLap, undoLap, confirmReset, continueToSai } = useCounter(kind);

  return (
    <>
      <CounterButton kind={kind} count={count} onPress={countLap} />
      <ButtonRow>
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={t('rituals.counter.undo')}
          isDisabled={count === 0}
          onPress={undoLap}
        />
        <Button
          variant="outline"
          icon="refresh"
          label={isFinished ? t('rituals.counter.newCount') : t('rituals.counter.reset')}
          isDisabled={count === 0}
          onPress={confirmReset}
        />
      </ButtonRow>
      {isFinished && kind === 'tawaf' && (
        <Button icon="walk" label={t('rituals.counter.continueToSai')} onPress={continueToSai} />
      )}
    </>
  );
}
