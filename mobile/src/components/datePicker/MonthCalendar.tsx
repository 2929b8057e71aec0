import { addCalendarDays, type CalendarDate } from '@qafila/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => addCalendarDays(REFERENCE_MONDAY, index));

function WeekdayHeader(): ReactElement {
  const { formatWithPattern } = useFormatters();
  return (
    <View aria-hidden className="flex-row py-1">
      {WEEKDAY_DATES.map((date) => (
        <AppText key={date} variant="label" color="textMuted" align="center" className="flex-1">
          {formatWithPattern(date, 'EEE')}
        </AppText>
      ))}
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, state, marking, onPress }: DayCellProps): ReactElement {
  const { formatWithPattern } = useFormatters();
  const isDisabled = state === 'disabled';
  const unselectedClass = state === 'today' ? 'bg-primaryContainer' : 'bg-surface';
  return (
    <Touchable
      role="radio"
      aria-label={date && formatWithPattern(date.dateString, 'd MMMM yyyy')}
      aria-checked={marking?.selected === true}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={clsx(
        'min-h-12 w-12 max-w-full justify-center rounded-full',
        marking?.selected ? 'bg-primary' : unselectedClass,
        isDisabled && 'opacity-30',
      )}
    >
      <AppText align="center" weight="semibold" color={marking?.selected ? 'onPrimary' : 'text'}>
        {date?.day}
      </AppText>
    </Touchable>
  );
}

export interface MonthCalendarProps {
  /** `YYYY-MM` */
  month: string;
  /** Empty while nothing is chosen. */
  selectedDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthCalendar({ month, selectedDate, minDate, maxDate, onSelect }: MonthCalendarProps): ReactElement {
  const { colors } = useTheme();
  return (
    // The height of six weeks keeps the month buttons from moving between months.
    <View className="min-h-[330px]">
      <Calendar
        key={month}
        initialDate={`${month}-01`}
        firstDay={1}
        hideExtraDays
        minDate={minDate}
        maxDate={maxDate}
        markedDates={{ [selectedDate]: { selected: true } }}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={{ calendarBackground: colors.surface, weekVerticalMargin: 1 }}
        onDayPress={({ dateString }) => onSelect(dateString)}
      />
    </View>
  );
}
