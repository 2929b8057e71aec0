import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import type { FeedbackServices, HapticPattern } from './FeedbackServices';

/** Alternating pauses and vibrations on Android. iOS reads each value as a pause before a vibration. */
const FINISH_VIBRATION_MS = [300, 400, 200, 400];

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  count: () => impactAsync(ImpactFeedbackStyle.Heavy),
  undo: () => impactAsync(ImpactFeedbackStyle.Light),
  async finish() {
    await notificationAsync(NotificationFeedbackType.Success);
    // The system's success pattern alone is too brief to tell from a count while walking.
    Vibration.vibrate(FINISH_VIBRATION_MS);
  },
};

export const nativeFeedbackServices: FeedbackServices = {
  haptics: { playPattern: (pattern) => HAPTIC_PLAYERS[pattern]() },
  wakeLock: { acquire: activateKeepAwakeAsync, release: deactivateKeepAwake },
};
