import { isInActiveWindow } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import type { SectionProps } from '../../Trip/components/SectionProps';

export function canRequestHelp({ tour, clock }: Pick<SectionProps, 'tour' | 'clock'>): boolean {
  return tour.membership.role === 'pilgrim' && isInActiveWindow(tour, clock.date);
}

export function HelpButton({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="heroAlert"
      size="compact"
      icon="help-buoy-outline"
      label={t('help.title')}
      onPress={() => navigation.navigate('Help', { tourId })}
    />
  );
}
