import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView } from '../../../../components';
import { useSystemSettingsAction } from '../../../../hooks/useSystemSettingsAction';

interface CameraAccessNoticeProps {
  reason: 'undetermined' | 'denied' | 'unavailable';
  onRequestPermission: () => void;
  onRetry: () => void;
}

export function CameraAccessNotice({ reason, onRequestPermission, onRetry }: CameraAccessNoticeProps): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const actions = {
    undetermined: { label: t('documents.scanner.openCamera'), onPress: onRequestPermission },
    denied: settingsAction,
    unavailable: { label: t('common.retry'), onPress: onRetry },
  };

  return (
    <ScreenScrollView>
      <EmptyState
        cover="makkahDay"
        icon="camera"
        tone={reason === 'undetermined' ? 'primary' : 'warning'}
        title={t(`documents.scanner.${reason}.title`)}
        message={t(`documents.scanner.${reason}.message`)}
        action={actions[reason]}
      />
    </ScreenScrollView>
  );
}
