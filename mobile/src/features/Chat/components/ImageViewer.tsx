import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import { useFormatters } from '../../../i18n/useFormatters';
import type { LocalMessage } from '../../../services/local/messageStore';
import { joinDetails } from '../../../utils/joinDetails';
import { getSenderLabel } from '../chatLabels';
import { useDayLabel } from '../hooks/useDayLabel';

import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  message: LocalMessage;
  uri: string;
  onClose: () => void;
}

export function ImageViewer({ message, uri, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();
  const insets = useSafeAreaInsets();
  const { shareSheet } = useServices();
  const { dayLabel } = useDayLabel(message.sentAt);
  const shareMutation = useAppMutation({ mutationFn: () => shareSheet.shareFile(uri, 'image/jpeg') });

  return (
    <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <IconButton icon="close" variant="onHero" label={t('common.close')} onPress={onClose} />
        <View className="flex-1">
          <AppText role="heading" variant="item" color="onHero" numberOfLines={2}>
            {getSenderLabel(t, message)}
          </AppText>
          <AppText variant="secondary" color="onHeroInfo">
            {joinDetails(dayLabel, formatWithPattern(message.sentAt, 'HH:mm'))}
          </AppText>
        </View>
        <IconButton
          icon="share-outline"
          variant="onHero"
          label={t('chat.photo.share')}
          onPress={shareMutation.mutate}
        />
      </View>
      <ZoomableImage uri={uri} label={t('chat.photo.title')} />
      {message.text !== '' && (
        <AppText color="onHero" direction="auto" numberOfLines={4} className="mx-5 my-4">
          {message.text}
        </AppText>
      )}
    </View>
  );
}
