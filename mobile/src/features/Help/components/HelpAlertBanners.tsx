import type { ReactElement } from 'react';

import { useHelpAlerts } from '../hooks/useHelpAlerts';

import { OwnAlertBanner } from './OwnAlertBanner';
import { ReceivedAlertBanner } from './ReceivedAlertBanner';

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
