import { createTourSchema, getDayCount, getSaudiDate } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, FormScreen, IconText, TextField } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { useSaveTourMutation } from '../hooks/tourMutations';

export function TourFormScreen({ route, navigation }: RouteProps<'TourForm'>): ReactElement {
  const { tour } = route.params;
  const { t } = useTranslation();
  const today = getSaudiDate(useCurrentTime());
  const saveMutation = useSaveTourMutation(tour?.id);
  const form = useForm({
    schema: createTourSchema(today, tour?.endDate),
    initialValues: {
      title: tour?.title ?? '',
      startDate: tour?.startDate ?? '',
      endDate: tour?.endDate ?? '',
      departureCity: tour?.departureCity ?? '',
      quota: String(tour?.quota ?? ''),
      priceText: tour?.priceText ?? '',
      description: tour?.description ?? '',
    },
    onSubmit: saveMutation.mutateAsync,
  });
  const { startDate, endDate } = form.values;

  function handleSaved(): void {
    if (!tour && saveMutation.data) navigation.replace('TourHub', { tourId: saveMutation.data.id });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={tour ? t('manage.tour.edit') : t('manage.tour.add')}
      subtitle={tour?.title}
      form={form}
      submitLabel={tour ? t('common.save') : t('manage.tour.saveDraft')}
      onSaved={handleSaved}
    >
      <TextField {...form.getFieldProps('title')} label={t('manage.tour.title')} autoCapitalize="words" />
      <FieldRow>
        <DateField {...form.getFieldProps('startDate')} label={t('manage.tour.startDate')} />
        <DateField
          {...form.getFieldProps('endDate')}
          label={t('manage.tour.endDate')}
          minDate={startDate || today}
          defaultDate={startDate}
        />
      </FieldRow>
      {startDate !== '' && endDate >= startDate && (
        <IconText icon="moon-outline" text={t('common.dayCount', { count: getDayCount(form.values) })} />
      )}
      <TextField {...form.getFieldProps('departureCity')} label={t('tours.departureCity')} autoCapitalize="words" />
      <FieldRow>
        <TextField {...form.getFieldProps('quota')} label={t('manage.tour.quota')} inputMode="numeric" />
        <TextField {...form.getFieldProps('priceText')} label={t('manage.tour.price')} />
      </FieldRow>
      <TextField
        {...form.getFieldProps('description')}
        label={t('manage.tour.description')}
        hint={t('manage.tour.descriptionHint')}
        multiline
      />
    </FormScreen>
  );
}
