import type { TravellerReadiness, TravelRequirement } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HubStat } from '../../../Manage/components/hub/HubStat';
import { countTravellersWith } from '../../readinessCounts';

interface RequirementStatProps {
  travellers: TravellerReadiness[];
  requirement: TravelRequirement;
}

export function RequirementStat({ travellers, requirement }: RequirementStatProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HubStat
      value={`${countTravellersWith(travellers, requirement)}/${travellers.length}`}
      label={t(`documents.hub.${requirement}`)}
    />
  );
}
