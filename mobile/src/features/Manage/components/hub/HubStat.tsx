import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useIsStackedLayout } from '../../../../hooks/useIsStackedLayout';

/** The statistics share one row equally, except at large text, where they wrap. */
export function HubStat({ value, label }: { value: string; label: string }): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View accessible className={isStacked ? 'grow' : 'flex-1'}>
      <AppText variant="title" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="secondary" color="onHero">
        {label}
      </AppText>
    </View>
  );
}
