import { passwordChangeSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, PasswordField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { NewPasswordField } from '../../Auth/components/NewPasswordField';
import { usePasswordMutation } from '../hooks/accountQueries';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: usePasswordMutation().mutateAsync,
  });

  return (
    <FormScreen title={t('account.password.title')} form={form} submitLabel={t('common.save')}>
      <PasswordField {...form.getFieldProps('currentPassword')} label={t('account.password.current')} />
      <NewPasswordField
        {...form.getFieldProps('newPassword')}
        label={t('auth.newPassword')}
        onSubmitEditing={form.submitForm}
      />
      <Banner tone="primary" message={t('account.password.otherPhones')} />
    </FormScreen>
  );
}
