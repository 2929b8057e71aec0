import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { getFirstName } from '../../../utils/names';
import type { TrackedHelpAlert } from '../trackHelpAlerts';

/** Tells the requester how far the alert has got, and never more than the phone knows. */
export function OwnAlertBanner({ alert: { raise, raiseStatus, answers } }: { alert: TrackedHelpAlert }): ReactElement {
  const { t } = useTranslation();
  const [answer] = answers;

  if (answer)
    return <Banner tone="success" message={t('help.status.answered', { name: getFirstName(answer.senderName) })} />;
  if (raiseStatus === 'queued') return <Banner tone="warning" icon="time" message={t('help.status.queued')} />;
  if (raiseStatus === 'failed') return <Banner tone="error" message={t('help.status.failed')} />;
  return (
    <Banner
      tone="primary"
      icon="checkmark-done"
      message={raise.position ? t('help.status.delivered') : t('help.status.deliveredWithoutPosition')}
    />
  );
}
