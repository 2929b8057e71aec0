import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import type { Tone } from '../../../theme/tones';
import { useHelpActions } from '../hooks/useHelpActions';
import type { DeliveryStatus, TrackedHelpAlert } from '../trackHelpAlerts';

const ANSWER_TONES: Record<DeliveryStatus, Tone> = { queued: 'warning', failed: 'error', delivered: 'success' };

/** Shows staff who has answered an alert, and lets them answer or close it. */
export function AlertResponse({ alert }: { alert: TrackedHelpAlert }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const requestConfirmation = useConfirm();
  const { answerAlert, closeAlert } = useHelpActions();
  const { raise, answers, ownAnswerStatus } = alert;
  const otherAnswers = answers.filter(({ senderId }) => senderId !== userId);

  async function confirmClose(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('help.close.title', { name: raise.senderName }),
      message: t('help.close.message'),
      confirmLabel: t('help.close.confirm'),
    });
    if (isConfirmed) closeAlert(alert);
  }

  return (
    <>
      {otherAnswers.map(({ id, senderName }) => (
        <Banner key={id} tone="success" icon="walk" message={t('help.answeredBy', { name: senderName })} />
      ))}
      {ownAnswerStatus && (
        <Banner tone={ANSWER_TONES[ownAnswerStatus]} message={t(`help.ownAnswer.${ownAnswerStatus}`)} />
      )}
      <ButtonRow>
        {!ownAnswerStatus && (
          <Button size="compact" icon="walk" label={t('help.answer')} onPress={() => answerAlert(alert)} />
        )}
        <Button variant="outline" size="compact" label={t('help.close.action')} onPress={confirmClose} />
      </ButtonRow>
    </>
  );
}
