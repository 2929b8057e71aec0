import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, AudioTrack, PlaybackStatus } from './AudioPlayer';

const STATUS_INTERVAL_MS = 250;

export function createNativeAudioPlayer(
  { uri, title }: AudioTrack,
  onStatusChange: (status: PlaybackStatus) => void,
): AudioPlayer {
  const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
  let isReleased = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    onStatusChange({
      isPlaying: status.playing && !status.didJustFinish,
      positionSeconds: status.didJustFinish ? 0 : status.currentTime,
      durationSeconds: status.duration || 0,
      hasFailed: Boolean(status.error),
    });
    if (status.didJustFinish) {
      // Android would play again after the seek.
      player.pause();
      void player.seekTo(0);
    }
  });

  return {
    async play() {
      // The lock screen controls need `doNotMix`.
      await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
      if (isReleased) return;
      // Without this, Android ends background playback after about three minutes.
      player.setActiveForLockScreen(true, { title });
      player.play();
    },
    pause: () => player.pause(),
    release() {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
