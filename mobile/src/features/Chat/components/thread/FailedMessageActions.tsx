import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import { useConfirm } from '../../../../context/ConfirmContext';
import { useSession } from '../../../../context/SessionContext';
import type { ApiErrorCode } from '../../../../services/api/ApiError';
import { discardMessage, retryMessage } from '../../../../services/chat/unsentMessages';

interface FailedMessageActionsProps {
  messageId: string;
  errorCode: ApiErrorCode;
}

export function FailedMessageActions({ messageId, errorCode }: FailedMessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirm();

  function getFailureReason(): string {
    if (errorCode === 'FORBIDDEN' || errorCode === 'NOT_FOUND') return t('chat.failure.noAccess');
    if (errorCode === 'VALIDATION_FAILED') return t('chat.failure.invalid');
    return t(`errors.${errorCode}`, t('errors.INTERNAL_ERROR'));
  }

  async function handleDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.discard.title'),
      message: t('chat.discard.message'),
      confirmLabel: t('chat.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) discardMessage(session, messageId);
  }

  return (
    <View className="items-end gap-2 pt-1.5">
      <AppText variant="secondary" color="error" align="end">
        {getFailureReason()}
      </AppText>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="outline"
          size="compact"
          icon="trash-outline"
          label={t('chat.discard.action')}
          onPress={handleDiscard}
        />
        <Button
          variant="tonal"
          size="compact"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retryMessage(session, messageId)}
        />
      </View>
    </View>
  );
}
