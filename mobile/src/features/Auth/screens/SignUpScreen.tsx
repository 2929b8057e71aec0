import { signupSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover, FormScreen } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useForm } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/useLocale';
import { signUpUser } from '../../../services/api/auth';
import { FullNameField } from '../components/FullNameField';
import { IdentifierField } from '../components/IdentifierField';
import { NewPasswordField } from '../components/NewPasswordField';
import { useAuthentication } from '../hooks/useAuthentication';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const locale = useLocale();
  const form = useForm({
    schema: signupSchema,
    initialValues: { fullName: '', identifier: '', password: '', region: deviceInfo.regionCode, locale },
    onSubmit: useAuthentication(signUpUser),
  });

  return (
    <FormScreen
      title={t('auth.createAccount')}
      subtitle={t('auth.signUpSubtitle')}
      form={form}
      submitLabel={t('auth.signUp')}
    >
      <Cover name="madinahDawn" className="h-44 rounded-hero" />
      <FullNameField {...form.getFieldProps('fullName')} />
      <IdentifierField {...form.getFieldProps('identifier')} hint={t('auth.identifierHint')} />
      <NewPasswordField
        {...form.getFieldProps('password')}
        label={t('auth.password')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
