import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import { getErrorMessage } from '../../../../i18n/getErrorMessage';
import { hasErrorCode } from '../../../../services/api/ApiError';
import type { Thread } from '../../hooks/useThread';

export function OlderMessagesHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { olderPageError, isLoadingOlder, loadOlderMessages } = thread;
  return (
    <View className="items-center py-2">
      {olderPageError && (
        <AppText variant="secondary" color="textMuted" align="center">
          {hasErrorCode(olderPageError, 'OFFLINE') ? t('chat.older.offline') : getErrorMessage(t, olderPageError)}
        </AppText>
      )}
      <Button
        variant="text"
        size="compact"
        label={t('chat.older.load')}
        isLoading={isLoadingOlder}
        onPress={loadOlderMessages}
      />
    </View>
  );
}
