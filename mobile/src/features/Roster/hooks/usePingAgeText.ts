import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLastPings } from '../../Map/hooks/locationQueries';

/** Returns a function that formats the age of a member's last ping ("3 min ago"), or returns undefined without one. */
export function usePingAgeText(tourId: string): (userId: string) => string | undefined {
  const { formatTimeAgo } = useFormatters();
  const now = useCurrentTime();
  const lastPings = useLastPings(tourId);

  return (userId) => {
    const ping = lastPings.get(userId);
    return ping && formatTimeAgo(ping.at, now);
  };
}
