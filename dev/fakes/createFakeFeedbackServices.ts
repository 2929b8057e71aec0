import type { FeedbackServices, HapticPattern } from '@qafila/mobile/src/services/device/feedback/FeedbackServices';

export interface FakeFeedbackServices {
  haptics: FeedbackServices['haptics'] & { playedPatterns: HapticPattern[] };
  wakeLock: FeedbackServices['wakeLock'] & { isHeld: () => boolean };
}

export function createFakeFeedbackServices(): FakeFeedbackServices {
  const playedPatterns: HapticPattern[] = [];
  const acquiredTags = new Set<string>();
  return {
    haptics: { playedPatterns, playPattern: async (pattern) => void playedPatterns.push(pattern) },
    wakeLock: {
      acquire: async (tag) => void acquiredTags.add(tag),
      release: async (tag) => void acquiredTags.delete(tag),
      isHeld: () => acquiredTags.size > 0,
    },
  };
}
