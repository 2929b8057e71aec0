import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** A note or a reason in another person's words. */
export function Quote({ text }: { text: string }): ReactElement {
  return (
    <View className="rounded-input bg-surfaceVariant px-3.5 py-2.5">
      <AppText direction="auto">{`“${text}”`}</AppText>
    </View>
  );
}
