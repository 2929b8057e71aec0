import { RESET_CODE_LIFETIME_MINUTES, resetCodeRequestSchema } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Sheet, SubmitButton } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useResetCodeMutation } from '../hooks/teamQueries';

import { IssuedCodeView } from './IssuedCodeView';

function ResetCodeForm({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const resetCodeMutation = useResetCodeMutation();
  const form = useForm({
    schema: resetCodeRequestSchema,
    initialValues: { userId },
    onSubmit: (input) => resetCodeMutation.mutateAsync(input.userId),
  });

  if (resetCodeMutation.data) {
    return (
      <IssuedCodeView
        code={resetCodeMutation.data.code}
        lifetimeText={t('team.reset.lifetime', { minutes: RESET_CODE_LIFETIME_MINUTES })}
        instructions={t('team.reset.instructions')}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('team.reset.message')}</AppText>
      <Banner tone="warning" message={t('team.reset.warning')} />
      <SubmitButton form={form} submitLabel={t('team.code.create')} />
    </>
  );
}

interface ResetCodeButtonProps {
  userId: string;
  fullName: string;
  size?: 'compact';
}

export function ResetCodeButton({ userId, fullName, size }: ResetCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        size={size}
        icon={size === 'compact' ? undefined : 'key'}
        label={t('team.reset.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('team.reset.title')} subtitle={fullName} onClose={() => setIsOpen(false)}>
          <ResetCodeForm userId={userId} />
        </Sheet>
      )}
    </>
  );
}
