import { canSeatParty, getSeatCount, joinRequestSchema, LIMITS, type TourSummary } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Sheet, SheetForm, StepperField, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { useCreateRequestMutation } from '../hooks/requestQueries';

interface JoinRequestFormProps {
  tour: TourSummary;
  onSent: () => void;
}

function JoinRequestForm({ tour, onSent }: JoinRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const requestMutation = useCreateRequestMutation(tour.id);
  const form = useForm({
    schema: joinRequestSchema,
    initialValues: { companions: 0, note: '' },
    onSubmit: (input) => requestMutation.mutateAsync(input).then(onSent),
  });

  return (
    <SheetForm form={form} submitLabel={t('requests.send')}>
      <StepperField
        {...form.getFieldProps('companions')}
        label={t('requests.companions')}
        hint={t('requests.companionsHint', { limit: LIMITS.companionCount })}
        max={LIMITS.companionCount}
      />
      <TextField {...form.getFieldProps('note')} label={t('requests.note')} multiline />
      <Banner tone="primary" icon="people" message={t('requests.seatSummary', { count: getSeatCount(form.values) })} />
      {!canSeatParty(tour, form.values) && <Banner tone="warning" message={t('requests.waitlistWarning')} />}
    </SheetForm>
  );
}

export function JoinRequestSheet({
  tour,
  onSent,
  onClose,
}: JoinRequestFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <Sheet
      title={t('requests.requestToJoin')}
      subtitle={joinDetails(tour.title, formatDateRange(tour.startDate, tour.endDate))}
      onClose={onClose}
    >
      <JoinRequestForm tour={tour} onSent={onSent} />
    </Sheet>
  );
}
