import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

/** For the hero of My trip. */
export function DocumentsButton({ tourId }: { tourId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="onHero"
      size="compact"
      icon="document-text-outline"
      label={t('documents.title')}
      onPress={() => navigation.navigate('Documents', { tourId })}
    />
  );
}
