export interface PlaybackStatus {
  isPlaying: boolean;
  positionSeconds: number;
  /** 0 until the file is loaded. */
  durationSeconds: number;
  /** True when the phone cannot decode the file. */
  hasFailed: boolean;
}

export interface AudioTrack {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
}

/** Plays one file, also in silent mode and with the screen locked. At the end it pauses and returns to the start. */
export interface AudioPlayer {
  play: () => Promise<void>;
  pause: () => void;
  /** Stops the playback for good. */
  release: () => void;
}

export type CreateAudioPlayer = (track: AudioTrack, onStatusChange: (status: PlaybackStatus) => void) => AudioPlayer;
