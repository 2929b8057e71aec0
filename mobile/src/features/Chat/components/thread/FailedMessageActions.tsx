import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import type { ApiErrorCode } from '../../../../services/api/ApiError';
import { useFailedMessage } from '../../hooks/useFailedMessage';

interface FailedMessageActionsProps {
  messageId: string;
  errorCode: ApiErrorCode;
}

export function FailedMessageActions({ messageId, errorCode }: FailedMessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const { retrySending, confirmDiscard } = useFailedMessage(messageId);

  function getFailureReason(): string {
    if (errorCode === 'FORBIDDEN' || errorCode === 'NOT_FOUND') return t('chat.failure.noAccess');
    if (errorCode === 'VALIDATION_FAILED') return t('chat.failure.invalid');
    return t(`errors.${errorCode}`, t('errors.INTERNAL_ERROR'));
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
          onPress={confirmDiscard}
        />
        <Button variant="tonal" size="compact" icon="refresh" label={t('common.retry')} onPress={retrySending} />
      </View>
    </View>
  );
}
