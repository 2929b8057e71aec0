import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components';

export function HubStat({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="shrink">
      <AppText variant="title" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="secondary" color="onHero">
        {label}
      </AppText>
    </View>
  );
}
