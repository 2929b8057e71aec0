import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useTheme } from '../../../theme/ThemeProvider';

import type { TimePickerProps } from './TimePickerProps';

function parseTime(time: string): Date {
  return parseISO(`${format(new Date(), 'yyyy-MM-dd')}T${time}`);
}

function AndroidTimeDialog({ initialTime, onSelect, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: parseTime(initialTime),
      onValueChange: (_event, date) => onSelect(format(date, 'HH:mm')),
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosTimeSheet({ title, initialTime, onSelect, onClose }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [value, setValue] = useState(() => parseTime(initialTime));

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          // This locale selects the 24-hour wheel, which matches how the app shows times.
          locale="en-GB"
          themeVariant={isDark ? 'dark' : 'light'}
          value={value}
          onValueChange={(_event, date) => setValue(date)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(format(value, 'HH:mm'))} />
    </Sheet>
  );
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}
