import type { AudioPlayer, AudioTrack, PlaybackStatus } from '@qafila/mobile/src/services/device/audio/AudioPlayer';

import { decodeBase64 } from './fakeStorage';

/** The rate of createSilentMp3, so that a test can tell from the duration that the whole file was saved. */
const BYTES_PER_SECOND = 4000;

/** Makes no sound, and its position stays at the start. `uri` is a data URI of the fake file system. */
export function createFakeAudioPlayer(
  { uri }: AudioTrack,
  onStatusChange: (status: PlaybackStatus) => void,
): AudioPlayer {
  const durationSeconds = decodeBase64(uri.slice(uri.indexOf(',') + 1)).length / BYTES_PER_SECOND;

  function reportStatus(isPlaying: boolean): void {
    onStatusChange({ isPlaying, positionSeconds: 0, durationSeconds, hasFailed: false });
  }

  reportStatus(false);
  return { play: async () => reportStatus(true), pause: () => reportStatus(false), release: () => undefined };
}
