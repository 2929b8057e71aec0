import { companionSchema, type Traveller } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetForm, TextField } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useRenameCompanionMutation } from '../../hooks/documentQueries';

function CompanionNameForm({ companion }: { companion: Traveller }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: companionSchema,
    initialValues: { fullName: companion.fullName ?? '' },
    onSubmit: useRenameCompanionMutation(companion).mutateAsync,
  });

  return (
    <SheetForm form={form} submitLabel={t('common.save')}>
      <TextField
        {...form.getFieldProps('fullName')}
        label={t('documents.companion.fullName')}
        hint={t('documents.companion.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </SheetForm>
  );
}

export function CompanionNameSheet({
  companion,
  onClose,
}: {
  companion: Traveller;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('documents.companion.title')} onClose={onClose}>
      <CompanionNameForm companion={companion} />
    </Sheet>
  );
}
