import {
  formatUtcOffset,
  getWallClock,
  SAUDI_UTC_OFFSET_MINUTES,
  type CalendarDate,
  type OffsetDateTimeParts,
} from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, SelectField, TimeField } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { FieldProps } from '../../../hooks/useForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

const WHOLE_HOUR_OFFSETS = Array.from({ length: 26 }, (_, index) => (index - 11) * 60);
const FRACTIONAL_OFFSETS = [-210, -150, 210, 270, 330, 345, 390, 570, 630];
const UTC_OFFSETS = [...WHOLE_HOUR_OFFSETS, ...FRACTIONAL_OFFSETS].sort((first, second) => first - second);

interface LegTimeFieldsProps extends FieldProps<OffsetDateTimeParts> {
  endpoint: 'departure' | 'arrival';
  defaultDate: CalendarDate | undefined;
}

/** The local date, time and time zone of one end of a leg. */
export function LegTimeFields({ endpoint, defaultDate, value, error, onChange }: LegTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLeftToRight } = useFormatters();
  const now = useCurrentTime();
  const deviceOffset = -now.getTimezoneOffset();

  function getZoneName(offset: number): string | null {
    if (offset === SAUDI_UTC_OFFSET_MINUTES) return t('manage.leg.saudiZone');
    return offset === deviceOffset ? t('manage.leg.deviceZone') : null;
  }

  const offsetOptions = [
    ...new Set([SAUDI_UTC_OFFSET_MINUTES, deviceOffset, ...UTC_OFFSETS, value.utcOffsetMinutes]),
  ].map((offset) => ({
    value: offset,
    label: joinDetails(formatLeftToRight(`UTC${formatUtcOffset(offset)}`), getZoneName(offset)),
    description: t('manage.leg.timeInZone', { time: getWallClock(now, offset).time }),
  }));
  const isOnlyTimeMissing = value.date !== '' && value.time === '';

  return (
    <>
      <FieldRow>
        <DateField
          label={t(`manage.leg.${endpoint}.date`)}
          value={value.date}
          defaultDate={defaultDate}
          error={isOnlyTimeMissing ? undefined : error}
          onChange={(date) => onChange({ ...value, date })}
        />
        <TimeField
          label={t(`manage.leg.${endpoint}.time`)}
          value={value.time}
          error={value.time === '' ? error : undefined}
          onChange={(time) => onChange({ ...value, time })}
        />
      </FieldRow>
      <SelectField
        label={t(`manage.leg.${endpoint}.zone`)}
        options={offsetOptions}
        value={value.utcOffsetMinutes}
        onChange={(utcOffsetMinutes) => onChange({ ...value, utcOffsetMinutes })}
      />
    </>
  );
}
