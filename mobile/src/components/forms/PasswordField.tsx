import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="text"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
