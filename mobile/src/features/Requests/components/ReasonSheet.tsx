import { optionalReasonSchema, requiredReasonSchema, type ReasonInput, type ReceivedJoinRequest } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Sheet, SheetForm, TextField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import type { RequestAction } from '../../../services/api/requests';
import { useDecideRequestMutation } from '../hooks/requestQueries';

export interface ReasonPrompt {
  request: ReceivedJoinRequest;
  action: Exclude<RequestAction, 'approve'>;
}

function ReasonForm({ request, action }: ReasonPrompt): ReactElement {
  const { t } = useTranslation();
  const decideMutation = useDecideRequestMutation(request.tourId);
  const isReasonRequired = action === 'reject';
  const form = useForm({
    schema: isReasonRequired ? requiredReasonSchema : optionalReasonSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }: ReasonInput) => decideMutation.mutateAsync({ requestId: request.id, action, reason }),
  });

  return (
    <SheetForm form={form} submitLabel={t(`requests.review.submit.${action}`)} isDestructive={action !== 'waitlist'}>
      {action === 'cancel' && <Banner tone="warning" message={t('requests.review.cancelWarning')} />}
      <TextField
        {...form.getFieldProps('reason')}
        label={isReasonRequired ? t('requests.review.reason') : t('requests.review.optionalReason')}
        hint={t('requests.review.reasonHint')}
        multiline
      />
    </SheetForm>
  );
}

export function ReasonSheet({ prompt, onClose }: { prompt: ReasonPrompt; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`requests.action.${prompt.action}`)} subtitle={prompt.request.applicant.fullName} onClose={onClose}>
      <ReasonForm {...prompt} />
    </Sheet>
  );
}
