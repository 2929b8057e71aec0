import type { ReactElement } from 'react';

import { TextField } from '../../../components';
import type { TextFieldProps } from '../../../components/forms/TextField';

export function PhoneField(fieldProps: TextFieldProps): ReactElement {
  return <TextField {...fieldProps} inputMode="tel" autoComplete="tel" style={{ writingDirection: 'ltr' }} />;
}
