import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ListGroup, ListRow, ScreenScrollView } from '../../../../components';

export function UnreadablePhotoNotice({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <View className="h-52 overflow-hidden rounded-card bg-surfaceVariant">
        <Image source={{ uri: photoUri }} cachePolicy="none" contentFit="contain" style={StyleSheet.absoluteFill} />
      </View>
      <Banner tone="warning" message={t('documents.scanner.unreadable')} />
      <ListGroup>
        <ListRow icon="scan" title={t('documents.scanner.advice.frame')} />
        <ListRow icon="sunny" title={t('documents.scanner.advice.light')} />
        <ListRow icon="card" title={t('documents.scanner.advice.idCard')} />
      </ListGroup>
    </ScreenScrollView>
  );
}
