import { createProfileSchema, formatPhone, hasChangedIdentifier, parseEmail, parsePhone } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, PasswordField, TextField } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useCurrentUser } from '../../../context/SessionContext';
import { useForm } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/useLocale';
import { FullNameField } from '../../Auth/components/FullNameField';
import { PhoneField } from '../components/PhoneField';
import { useProfileMutation } from '../hooks/accountQueries';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const region = useServices().deviceInfo.regionCode;
  const user = useCurrentUser();
  const form = useForm({
    schema: createProfileSchema(user),
    initialValues: {
      fullName: user.fullName,
      email: user.email ?? '',
      phone: user.phone ? formatPhone(user.phone) : '',
      currentPassword: '',
      locale: useLocale(),
      region,
    },
    onSubmit: useProfileMutation().mutateAsync,
  });
  const { email, phone, currentPassword } = form.values;
  const isPasswordNeeded = hasChangedIdentifier(user, { email: parseEmail(email), phone: parsePhone(phone, region) });

  return (
    <FormScreen title={t('account.profile.title')} form={form} submitLabel={t('common.save')}>
      <FullNameField {...form.getFieldProps('fullName')} />
      <PhoneField
        {...form.getFieldProps('phone')}
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
      />
      <TextField
        {...form.getFieldProps('email')}
        label={t('account.profile.email')}
        hint={t('account.profile.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        style={{ writingDirection: 'ltr' }}
      />
      {(isPasswordNeeded || currentPassword !== '') && (
        <PasswordField
          {...form.getFieldProps('currentPassword')}
          label={t('account.password.current')}
          hint={t('account.profile.passwordHint')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      )}
    </FormScreen>
  );
}
