import { getDistanceM, type Coordinates } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDistance } from '../formatDistance';
import type { MapPerson } from '../mapPeople';

interface PersonText {
  /** Leader · 240 m */
  formatRoleAndDistance: (person: MapPerson, ownPosition: Coordinates | null) => string;
  /** last seen 1 min ago */
  formatLastSeen: (person: MapPerson, now: Date) => string;
}

export function usePersonText(): PersonText {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  return {
    formatRoleAndDistance: ({ role, position }, ownPosition) =>
      joinDetails(
        t(`common.role.${role}`),
        position && ownPosition && formatDistance(t, getDistanceM(ownPosition, position)),
      ),
    formatLastSeen: ({ position }, now) =>
      position ? t('map.lastSeen', { time: formatTimeAgo(position.at, now) }) : t('map.notSharing'),
  };
}
