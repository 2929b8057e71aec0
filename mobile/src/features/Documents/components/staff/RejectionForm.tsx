import { requiredReasonSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, SheetForm, TextField } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';

const COMMON_REASONS = ['blurred', 'cropped', 'mismatch'] as const;

export function RejectionForm({ onReject }: { onReject: (reason: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: requiredReasonSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onReject(reason),
  });

  return (
    <SheetForm form={form} submitLabel={t('documents.review.submitRejection')} isDestructive>
      <View className="flex-row flex-wrap gap-2">
        {COMMON_REASONS.map((name) => {
          const reason = t(`documents.review.${name}.reason`);
          return (
            <Chip
              key={name}
              label={t(`documents.review.${name}.label`)}
              isSelected={form.values.reason === reason}
              onPress={() => form.setValues({ reason })}
            />
          );
        })}
      </View>
      <TextField
        {...form.getFieldProps('reason')}
        label={t('requests.review.reason')}
        hint={t('requests.review.reasonHint')}
        multiline
      />
    </SheetForm>
  );
}
