import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import type { AudioPlayer, AudioTrack, PlaybackStatus } from '../../../services/device/audio/AudioPlayer';

const INITIAL_STATUS: PlaybackStatus = { isPlaying: false, positionSeconds: 0, durationSeconds: 0, hasFailed: false };

/** The playback ends when the calling component unmounts. */
export function useAudioPlayback({ uri, title }: AudioTrack): PlaybackStatus & { togglePlayback: () => void } {
  const { createAudioPlayer, crashReporter } = useServices();
  const playerRef = useRef<AudioPlayer>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);

  useEffect(() => {
    const player = createAudioPlayer({ uri, title }, (newStatus) =>
      // The player reports a failure in one update only.
      setStatus(({ hasFailed }) => ({ ...newStatus, hasFailed: hasFailed || newStatus.hasFailed })),
    );
    playerRef.current = player;
    return player.release;
  }, [createAudioPlayer, uri, title]);

  function handleFailure(error: unknown): void {
    crashReporter.reportError(error);
    setStatus({ ...INITIAL_STATUS, hasFailed: true });
  }

  function togglePlayback(): void {
    if (status.isPlaying) playerRef.current?.pause();
    else playerRef.current?.play().catch(handleFailure);
  }

  return { ...status, togglePlayback };
}
