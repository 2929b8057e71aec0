import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import type { FieldProps } from '../../../hooks/useForm';

export function IdentifierField(fieldProps: FieldProps<string> & { hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      label={t('auth.identifier')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      style={{ writingDirection: 'ltr' }}
    />
  );
}
