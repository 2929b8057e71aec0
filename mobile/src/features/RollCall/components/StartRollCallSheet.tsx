import { getNextProgrammeItem, getTourClock, rollCallSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Sheet, SheetForm, TextField } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useForm } from '../../../hooks/useForm';
import type { RollCall } from '../../../services/local/rollCallStore';
import { useTripQuery } from '../../Trip/hooks/tripQueries';
import { useStartRollCallMutation } from '../hooks/rollCallMutations';

interface StartRollCallFormProps {
  tourId: string;
  onStarted: (rollCall: RollCall) => void;
}

function useSuggestedTitles(tourId: string): string[] {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const trip = useTripQuery(tourId).data;
  const nextItem = trip && getNextProgrammeItem(trip.content.programme, getTourClock(trip.tour, now));
  const commonTitles = [t('rollCall.suggestion.bus'), t('rollCall.suggestion.lobby'), t('rollCall.suggestion.airport')];
  return nextItem ? [...new Set([nextItem.title, ...commonTitles])] : commonTitles;
}

function StartRollCallForm({ tourId, onStarted }: StartRollCallFormProps): ReactElement {
  const { t } = useTranslation();
  const suggestedTitles = useSuggestedTitles(tourId);
  const startMutation = useStartRollCallMutation(tourId);
  const form = useForm({
    schema: rollCallSchema,
    initialValues: { title: '' },
    onSubmit: async ({ title }) => onStarted(await startMutation.mutateAsync(title)),
  });

  return (
    <SheetForm form={form} submitLabel={t('rollCall.startCounting')}>
      <TextField
        {...form.getFieldProps('title')}
        label={t('rollCall.titleField')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <ChipRow>
        {suggestedTitles.map((title) => (
          <Chip
            key={title}
            label={title}
            isSelected={title === form.values.title}
            onPress={() => form.setValues({ title })}
          />
        ))}
      </ChipRow>
    </SheetForm>
  );
}

export function StartRollCallSheet({
  onClose,
  ...formProps
}: StartRollCallFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('rollCall.start')} subtitle={t('rollCall.startHint')} onClose={onClose}>
      <StartRollCallForm {...formProps} />
    </Sheet>
  );
}
