import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import type { FieldProps } from '../../../hooks/useForm';

export function FullNameField(fieldProps: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('auth.fullName')}
      hint={t('auth.fullNameHint')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
