import { addCalendarDays, type CalendarDate } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { formatHijriDate } from '../../formatHijriDate';

interface DayStepperProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="chevron-back"
        label={t('rituals.times.previousDay')}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <View aria-live="polite" className="flex-1">
        <AppText variant="item" align="center">
          {formatWeekdayDate(date)}
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          {formatHijriDate(t, date)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('rituals.times.nextDay')}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
    </View>
  );
}
