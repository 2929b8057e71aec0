import { LIMITS } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../../components';
import type { TextFieldProps } from '../../../components/forms/TextField';

export function NewPasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      {...fieldProps}
      hint={t('validation.tooShort', { limit: LIMITS.passwordMinLength })}
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
