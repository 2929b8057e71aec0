import { passwordResetSchema, RESET_CODE_LIFETIME_MINUTES } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, ListGroup, ListRow } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { resetPassword } from '../../../services/api/auth';
import { CodeField } from '../components/CodeField';
import { IdentifierField } from '../components/IdentifierField';
import { NewPasswordField } from '../components/NewPasswordField';
import { useAuthentication } from '../hooks/useAuthentication';

export function ResetPasswordScreen({ route }: RouteProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { identifier: route.params.identifier, code: '', newPassword: '', region: deviceInfo.regionCode },
    onSubmit: useAuthentication(resetPassword),
  });

  return (
    <FormScreen title={t('auth.reset.title')} form={form} submitLabel={t('auth.reset.submit')}>
      <ListGroup>
        <ListRow icon="call" title={t('auth.reset.askTitle')} subtitle={t('auth.reset.askHint')} />
        <ListRow
          icon="key"
          title={t('auth.reset.enterTitle')}
          subtitle={t('team.reset.lifetime', { minutes: RESET_CODE_LIFETIME_MINUTES })}
        />
      </ListGroup>
      <IdentifierField {...form.getFieldProps('identifier')} />
      <CodeField {...form.getFieldProps('code')} label={t('auth.reset.code')} />
      <NewPasswordField
        {...form.getFieldProps('newPassword')}
        label={t('auth.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
