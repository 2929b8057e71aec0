import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function IconText({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={17} color="textMuted" />
      <AppText variant="secondary" color="textMuted" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
