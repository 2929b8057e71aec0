export type HapticPattern = 'count' | 'finish' | 'undo';

export interface FeedbackServices {
  haptics: { playPattern: (pattern: HapticPattern) => Promise<void> };
  /** The screen stays on while any tag is acquired. */
  wakeLock: { acquire: (tag: string) => Promise<void>; release: (tag: string) => Promise<void> };
}
