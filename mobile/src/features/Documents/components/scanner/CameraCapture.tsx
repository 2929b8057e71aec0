import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Touchable } from '../../../../components';
import { useServices } from '../../../../context/ServicesContext';
import type { CameraHandle } from '../../../../services/device/camera/Camera';
import { useTheme } from '../../../../theme/ThemeProvider';

import { GuideFrame } from './GuideFrame';

interface CameraCaptureProps {
  title: string;
  subtitle: string;
  isReading: boolean;
  onCapture: (takePicture: CameraHandle['takePicture']) => void;
  onPickPhoto: () => void;
  onError: () => void;
}

export function CameraCapture({
  title,
  subtitle,
  isReading,
  onCapture,
  onPickPhoto,
  onError,
}: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Preview } = useServices().camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
        <IconButton variant="onHero" icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" color="onHero">
            {title}
          </AppText>
          <AppText variant="secondary" color="onHeroInfo" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </View>

      <View className="flex-1 overflow-hidden">
        {isFocused && (
          <Preview ref={cameraRef} isTorchOn={isTorchOn} onReady={() => setIsReady(true)} onError={onError} />
        )}
        <GuideFrame />
      </View>

      <View className="gap-4 px-5 py-4">
        <AppText aria-live="polite" color="onHero" align="center" className="min-h-12">
          {isReading ? t('documents.scanner.reading') : t('documents.scanner.hint')}
        </AppText>
        <View className="flex-row items-center justify-around">
          <IconButton variant="onHero" icon="images" label={t('documents.choosePhoto')} onPress={onPickPhoto} />
          <Touchable
            aria-label={t('documents.scanner.takePhoto')}
            aria-busy={isReading}
            disabled={!isReady || isReading}
            onPress={() => cameraRef.current && onCapture(cameraRef.current.takePicture)}
            className="size-20 rounded-full border-4 border-onHero p-1"
          >
            <View className="flex-1 justify-center rounded-full bg-onHero">
              {(!isReady || isReading) && <ActivityIndicator aria-hidden color={colors.navy} />}
            </View>
          </Touchable>
          <IconButton
            variant={isTorchOn ? 'tonal' : 'onHero'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? t('documents.scanner.torchOff') : t('documents.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </View>
  );
}
