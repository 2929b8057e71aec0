import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components';
import type { TextFieldProps } from '../../../components/forms/TextField';

export function CodeField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      hint={t('auth.codeHint')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      style={{ writingDirection: 'ltr' }}
    />
  );
}
