import { addCalendarDays, type CalendarDate } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';

import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
import { OptionGrid } from './OptionGrid';

const DEFAULT_YEAR_SPAN = 5;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

type PickerView = 'years' | 'months' | 'days';

export interface DatePickerProps extends Omit<MonthCalendarProps, 'month'> {
  initialDate: CalendarDate;
  /** `years` reaches a distant date, such as a birth date, in three taps. */
  initialView?: PickerView;
}

function listYears({ initialDate, minDate, maxDate }: DatePickerProps): string[] {
  const firstYear = parseInt(minDate ?? initialDate, 10) - (minDate ? 0 : 1);
  const lastYear = parseInt(maxDate ?? initialDate, 10) + (maxDate ? 0 : DEFAULT_YEAR_SPAN);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => String(firstYear + index));
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { initialDate, initialView = 'days', ...calendarProps } = props;
  const { t } = useTranslation();
  const { formatWithPattern } = useFormatters();
  const [view, setView] = useState(initialView);
  const [month, setMonth] = useState(initialDate.slice(0, 7));
  const year = month.slice(0, 4);

  function showMonth(date: string, nextView: PickerView): void {
    setMonth(date.slice(0, 7));
    setView(nextView);
  }

  if (view === 'years') {
    const options = listYears(props).map((value) => ({ value: `${value}${month.slice(4)}`, label: value }));
    return (
      <OptionGrid
        columnCount={5}
        options={options}
        selectedValue={month}
        onSelect={(value) => showMonth(value, 'months')}
      />
    );
  }

  if (view === 'months') {
    const options = MONTH_NUMBERS.map((number) => `${year}-${number}`).map((value) => ({
      value,
      label: formatWithPattern(value, 'LLLL'),
    }));
    return (
      <OptionGrid
        columnCount={3}
        options={options}
        selectedValue={month}
        onSelect={(value) => showMonth(value, 'days')}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => showMonth(addCalendarDays(`${month}-01`, -1), 'days')}
        />
        <Chip hasMenu isSelected label={formatWithPattern(month, 'LLLL yyyy')} onPress={() => setView('years')} />
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          onPress={() => showMonth(addCalendarDays(`${month}-01`, 31), 'days')}
        />
      </View>
      <MonthCalendar {...calendarProps} month={month} />
    </View>
  );
}
