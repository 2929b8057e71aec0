import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { TextLink, type Action } from './TextLink';

interface SectionHeaderProps {
  title: string;
  note?: string;
  action?: Action;
}

export function SectionHeader({ title, note, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {note ? (
        <AppText variant="secondary" color="textMuted">
          {note}
        </AppText>
      ) : null}
      {action && <TextLink {...action} />}
    </View>
  );
}
