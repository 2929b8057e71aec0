import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasErrorCode } from '../../services/api/ApiError';
import { ScreenScrollView } from '../layout/ScreenScrollView';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'OFFLINE');
  return (
    <ScreenScrollView>
      <EmptyState
        cover="madinahNight"
        icon={isOffline ? 'cloud-offline' : 'alert-circle'}
        tone={isOffline ? 'warning' : 'error'}
        title={isOffline ? t('common.notSaved.title') : t('common.loadFailed')}
        message={isOffline ? t('common.notSaved.message') : getErrorMessage(t, error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </ScreenScrollView>
  );
}
