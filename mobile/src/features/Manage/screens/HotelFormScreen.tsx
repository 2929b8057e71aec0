import { hotelSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, SectionHeader, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { ContentFormScreen } from '../components/ContentFormScreen';
import { CoordinateFields, getCoordinateValues } from '../components/CoordinateFields';
import { useSaveContentMutation } from '../hooks/contentMutations';

export function HotelFormScreen({ route }: RouteProps<'HotelForm'>): ReactElement {
  const { tourId, hotel } = route.params;
  const { t } = useTranslation();
  const tourStartDate = useMemberTourQuery(tourId).data?.startDate;
  const path = { tourId, collection: 'hotels', itemId: hotel?.id } as const;
  const form = useForm({
    schema: hotelSchema,
    initialValues: {
      name: hotel?.name ?? '',
      city: hotel?.city ?? '',
      address: hotel?.address ?? '',
      checkIn: hotel?.checkIn ?? '',
      checkOut: hotel?.checkOut ?? '',
      arabicName: hotel?.arabicName ?? '',
      arabicAddress: hotel?.arabicAddress ?? '',
      ...getCoordinateValues(hotel),
    },
    onSubmit: useSaveContentMutation(path).mutateAsync,
  });
  const checkIn = form.values.checkIn || undefined;

  return (
    <ContentFormScreen path={path} form={form} title={hotel ? t('manage.hotel.edit') : t('manage.hotel.add')}>
      <TextField {...form.getFieldProps('name')} label={t('manage.hotel.name')} autoCapitalize="words" />
      <TextField {...form.getFieldProps('city')} label={t('manage.hotel.city')} autoCapitalize="words" />
      <TextField {...form.getFieldProps('address')} label={t('manage.hotel.address')} autoCapitalize="words" />
      <FieldRow>
        <DateField {...form.getFieldProps('checkIn')} label={t('trip.hotel.checkIn')} defaultDate={tourStartDate} />
        <DateField
          {...form.getFieldProps('checkOut')}
          label={t('trip.hotel.checkOut')}
          minDate={checkIn}
          defaultDate={checkIn ?? tourStartDate}
        />
      </FieldRow>
      <SectionHeader title={t('manage.hotel.inArabic')} note={t('common.optional')} />
      <TextField {...form.getFieldProps('arabicName')} label={t('manage.hotel.arabicName')} />
      <TextField
        {...form.getFieldProps('arabicAddress')}
        label={t('manage.hotel.arabicAddress')}
        hint={t('manage.hotel.arabicHint')}
      />
      <CoordinateFields form={form} />
    </ContentFormScreen>
  );
}
