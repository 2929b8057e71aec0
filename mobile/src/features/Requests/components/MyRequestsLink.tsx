import { isOpenRequest } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { InvitationCodeLink } from '../../Account/components/InvitationCodeLink';
import { useOwnRequestsQuery } from '../hooks/requestQueries';

/** A user without a request may be an invited guide, and gets the link to the code form instead. */
export function MyRequestsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests } = useOwnRequestsQuery();
  if (!requests) return null;
  if (requests.length === 0) return <InvitationCodeLink />;

  const openCount = requests.filter(isOpenRequest).length;
  const bookedTour = requests.find(({ status, tour }) => status === 'approved' && tour.status !== 'finished')?.tour;
  const summaryLines = [
    bookedTour && t('nextStep.approvedFor', { tour: bookedTour.title }),
    openCount > 0 && t('requests.openSummary', { total: openCount }),
  ].filter(Boolean);

  return (
    <ListGroup>
      <ListRow
        icon="paper-plane"
        title={t('requests.title')}
        subtitle={summaryLines.join('\n') || t('requests.noneOpen')}
        onPress={() => navigation.navigate('MyRequests')}
      />
    </ListGroup>
  );
}
