import type { ReactElement } from 'react';

import type { FormState } from '../../hooks/useForm';
import { useScreenReaderMessage } from '../../hooks/useScreenReaderMessage';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

export interface SubmitButtonProps {
  form: FormState;
  submitLabel: string;
  /** Disables the button, and is shown above it. */
  disabledReason?: string | null;
  isDestructive?: boolean;
}

/** A form's primary button, below the reason for the last failure. */
export function SubmitButton({ form, submitLabel, disabledReason, isDestructive }: SubmitButtonProps): ReactElement {
  useScreenReaderMessage(form.errorMessage);
  return (
    <>
      {form.errorMessage ? <Banner tone="error" message={form.errorMessage} /> : null}
      {disabledReason ? (
        <AppText variant="secondary" color="textMuted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        isDisabled={Boolean(disabledReason)}
        onPress={form.submitForm}
      />
    </>
  );
}
