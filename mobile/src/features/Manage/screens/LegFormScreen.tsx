import {
  formatOffsetDateTime,
  parseOffsetDateTime,
  SAUDI_UTC_OFFSET_MINUTES,
  TRANSPORT_KINDS,
  transportLegSchema,
  type OffsetDateTimeParts,
} from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FieldRow, SectionHeader, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { TRANSPORT_ICONS } from '../../Trip/components/transport/transportIcons';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { ContentFormScreen } from '../components/ContentFormScreen';
import { LegTimeFields } from '../components/LegTimeFields';
import { useSaveContentMutation } from '../hooks/contentMutations';

const EMPTY_TIME: OffsetDateTimeParts = { date: '', time: '', utcOffsetMinutes: SAUDI_UTC_OFFSET_MINUTES };

/** An incomplete time becomes the empty string, which the schema reports as missing. */
function formatLegTime(parts: OffsetDateTimeParts): string {
  return parts.date && parts.time ? formatOffsetDateTime(parts) : '';
}

export function LegFormScreen({ route }: RouteProps<'LegForm'>): ReactElement {
  const { tourId, leg } = route.params;
  const { t } = useTranslation();
  const tourStartDate = useMemberTourQuery(tourId).data?.startDate;
  const path = { tourId, collection: 'legs', itemId: leg?.id } as const;
  const form = useForm({
    schema: transportLegSchema,
    initialValues: {
      kind: leg?.kind ?? 'flight',
      carrier: leg?.carrier ?? '',
      number: leg?.number ?? '',
      from: leg?.from ?? '',
      to: leg?.to ?? '',
      departAt: leg ? parseOffsetDateTime(leg.departAt) : EMPTY_TIME,
      arriveAt: leg ? parseOffsetDateTime(leg.arriveAt) : EMPTY_TIME,
    },
    getInput: (values) => ({
      ...values,
      departAt: formatLegTime(values.departAt),
      arriveAt: formatLegTime(values.arriveAt),
    }),
    onSubmit: useSaveContentMutation(path).mutateAsync,
  });

  function changeDeparture(departAt: OffsetDateTimeParts): void {
    const { arriveAt, departAt: previousDepartAt } = form.values;
    const arrivesSameDay = arriveAt.date === previousDepartAt.date;
    form.setValues({ departAt, arriveAt: arrivesSameDay ? { ...arriveAt, date: departAt.date } : arriveAt });
  }

  return (
    <ContentFormScreen path={path} form={form} title={leg ? t('manage.leg.edit') : t('manage.leg.add')}>
      <ChipRow>
        {TRANSPORT_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={TRANSPORT_ICONS[kind]}
            label={t(`manage.leg.kind.${kind}`)}
            isSelected={kind === form.values.kind}
            onPress={() => form.setValues({ kind })}
          />
        ))}
      </ChipRow>
      <FieldRow>
        <TextField {...form.getFieldProps('carrier')} label={t('manage.leg.carrier')} autoCapitalize="words" />
        <TextField
          {...form.getFieldProps('number')}
          label={t('manage.leg.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <SectionHeader title={t('manage.leg.departure.title')} note={t('trip.transport.localTimes')} />
      <TextField {...form.getFieldProps('from')} label={t('manage.leg.departure.place')} autoCapitalize="words" />
      <LegTimeFields
        {...form.getFieldProps('departAt')}
        endpoint="departure"
        defaultDate={tourStartDate}
        onChange={changeDeparture}
      />
      <SectionHeader title={t('manage.leg.arrival.title')} />
      <TextField {...form.getFieldProps('to')} label={t('manage.leg.arrival.place')} autoCapitalize="words" />
      <LegTimeFields
        {...form.getFieldProps('arriveAt')}
        endpoint="arrival"
        defaultDate={form.values.departAt.date || tourStartDate}
      />
    </ContentFormScreen>
  );
}
