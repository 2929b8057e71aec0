import { isOpenRequest } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { useOwnRequestsQuery } from '../hooks/requestQueries';

/** Appears once the user has sent a request. */
export function MyRequestsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests = [] } = useOwnRequestsQuery();
  if (requests.length === 0) return null;

  const openCount = requests.filter(isOpenRequest).length;
  return (
    <ListGroup>
      <ListRow
        icon="paper-plane"
        title={t('requests.title')}
        subtitle={openCount > 0 ? t('requests.openSummary', { total: openCount }) : t('requests.noneOpen')}
        onPress={() => navigation.navigate('MyRequests')}
      />
    </ListGroup>
  );
}
