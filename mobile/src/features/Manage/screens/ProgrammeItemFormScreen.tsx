import { getDayCount, programmeItemSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField, TimeField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { ContentFormScreen } from '../components/ContentFormScreen';
import { CoordinateFields, getCoordinateValues } from '../components/CoordinateFields';
import { useSaveContentMutation } from '../hooks/contentMutations';

export function ProgrammeItemFormScreen({ route }: RouteProps<'ProgrammeItemForm'>): ReactElement {
  const { tourId, day, item } = route.params;
  const { t } = useTranslation();
  const { formatTourDay } = useFormatters();
  const tour = useMemberTourQuery(tourId).data;
  const path = { tourId, collection: 'programme', itemId: item?.id } as const;
  const form = useForm({
    schema: programmeItemSchema,
    initialValues: {
      title: item?.title ?? '',
      day,
      time: item?.time ?? '',
      place: item?.place ?? '',
      ...getCoordinateValues(item),
    },
    onSubmit: useSaveContentMutation(path).mutateAsync,
  });
  const dayOptions = tour
    ? Array.from({ length: getDayCount(tour) }, (_, index) => ({
        value: index + 1,
        label: formatTourDay(tour, index + 1),
      }))
    : [];

  return (
    <ContentFormScreen path={path} form={form} title={item ? t('manage.programme.edit') : t('manage.programme.add')}>
      <TextField {...form.getFieldProps('title')} label={t('manage.programme.title')} />
      <SelectField {...form.getFieldProps('day')} label={t('manage.programme.day')} options={dayOptions} />
      <TimeField {...form.getFieldProps('time')} label={t('manage.programme.time')} />
      <TextField {...form.getFieldProps('place')} label={t('manage.programme.place')} />
      <CoordinateFields form={form} />
    </ContentFormScreen>
  );
}
