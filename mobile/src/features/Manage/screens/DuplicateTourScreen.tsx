import { createTourDuplicationSchema, getDayCount, getSaudiDate, shiftTourDates } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, IconText, ListGroup, ListRow, TextField } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../i18n/useFormatters';
import type { RouteProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/joinDetails';
import { useDuplicateTourMutation } from '../hooks/tourMutations';

export function DuplicateTourScreen({ route, navigation }: RouteProps<'DuplicateTour'>): ReactElement {
  const { tour } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = getSaudiDate(useCurrentTime());
  const { mutateAsync, data: draft } = useDuplicateTourMutation(tour.id);
  const form = useForm({
    schema: createTourDuplicationSchema(today),
    initialValues: { title: tour.title, startDate: '' },
    onSubmit: mutateAsync,
  });
  const { startDate } = form.values;

  function openDraft(): void {
    navigation.popToTop();
    if (draft) navigation.navigate('TourHub', { tourId: draft.id });
  }

  return (
    <FormScreen
      title={t('drafts.duplicate.title')}
      subtitle={joinDetails(tour.title, formatDateRange(tour.startDate, tour.endDate))}
      form={form}
      submitLabel={t('manage.tour.saveDraft')}
      onSaved={openDraft}
    >
      <TextField {...form.getFieldProps('title')} label={t('manage.tour.title')} autoCapitalize="words" />
      <DateField {...form.getFieldProps('startDate')} label={t('manage.tour.startDate')} minDate={today} />
      {startDate !== '' && (
        <IconText
          icon="moon-outline"
          text={joinDetails(
            formatDateRange(startDate, shiftTourDates(tour, startDate).endDate),
            t('common.dayCount', { count: getDayCount(tour) }),
          )}
        />
      )}
      <ListGroup>
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('drafts.duplicate.copied')}
          subtitle={t('drafts.duplicate.copiedHint')}
        />
        <ListRow
          icon="remove-circle"
          tone="neutral"
          title={t('drafts.duplicate.omitted')}
          subtitle={t('drafts.duplicate.omittedHint')}
        />
      </ListGroup>
    </FormScreen>
  );
}
