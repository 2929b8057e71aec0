import type { ReactElement } from 'react';

import { OwnAlertBanner } from './OwnAlertBanner';
import { ReceivedAlertBanner } from './ReceivedAlertBanner';
import { useHelpAlerts } from '../hooks/useHelpAlerts';

/** Covers every active tour, so that a guide of two groups misses no alert. */
export function HelpAlertBanners({ now }: { now: Date }): ReactElement {
  const { ownAlerts, receivedAlerts } = useHelpAlerts();
  return (
    <>
      {ownAlerts.map((alert) => (
        <OwnAlertBanner key={alert.raise.id} alert={alert} />
      ))}
      {receivedAlerts.map((alert) => (
        <ReceivedAlertBanner key={alert.raise.id} alert={alert} now={now} />
      ))}
    </>
  );
}
