import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, SectionHeader } from '../../../../components';

interface ProgrammeDayHeaderProps {
  title: string;
  isToday: boolean;
  isEmpty: boolean;
  onAdd?: () => void;
}

export function ProgrammeDayHeader({ title, isToday, isEmpty, onAdd }: ProgrammeDayHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 py-2">
      <SectionHeader
        title={title}
        note={isToday ? t('common.today') : undefined}
        action={onAdd && { label: t('common.add'), onPress: onAdd }}
      />
      {isEmpty && <Banner tone="neutral" icon="sunny" message={t('trip.programme.emptyDay')} />}
    </View>
  );
}
