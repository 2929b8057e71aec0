import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, ProgressBar, Touchable } from '../../../../components';
import type { AudioTrack } from '../../../../services/device/audio/AudioPlayer';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';

import { PrayerPager, type PagerActions } from './PrayerPager';

/** 1:05 */
function formatSeconds(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(Math.floor(secondCount % 60)).padStart(2, '0')}`;
}

export function PlaybackControls({ track, ...pagerActions }: PagerActions & { track: AudioTrack }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, positionSeconds, durationSeconds, hasFailed, togglePlayback } = useAudioPlayback(track);

  if (hasFailed) {
    return (
      <PrayerPager {...pagerActions}>
        <AppText color="error" align="center">
          {t('rituals.audio.unplayable')}
        </AppText>
      </PrayerPager>
    );
  }

  return (
    <View className="gap-1.5">
      <ProgressBar
        fraction={durationSeconds > 0 ? positionSeconds / durationSeconds : 0}
        label={t('rituals.audio.title')}
      />
      <View className="flex-row justify-between">
        <AppText variant="secondary" color="textMuted">
          {formatSeconds(positionSeconds)}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatSeconds(durationSeconds)}
        </AppText>
      </View>
      <PrayerPager {...pagerActions}>
        <Touchable
          aria-label={isPlaying ? t('rituals.audio.pause') : t('rituals.audio.play')}
          onPress={togglePlayback}
          className="size-[68px] items-center justify-center rounded-full bg-primary"
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="onPrimary" />
        </Touchable>
      </PrayerPager>
    </View>
  );
}
