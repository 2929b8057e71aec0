import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView } from '../../../components';

export function EmptyRoster({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="people"
        title={t('roster.empty')}
        message={t('roster.emptyHint')}
        action={{ label: t('roster.openRequests'), onPress: () => navigation.navigate('RequestsReview', { tourId }) }}
      />
    </ScreenScrollView>
  );
}
