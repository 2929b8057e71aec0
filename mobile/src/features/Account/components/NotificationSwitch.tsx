import type { NotificationKind } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow, type IconName } from '../../../components';
import { useNotificationPreferenceMutation } from '../hooks/accountQueries';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  announcement: 'megaphone',
  helpAlert: 'help-buoy',
  directMessage: 'chatbubble',
  groupMessage: 'chatbubbles',
  requestDecision: 'paper-plane',
  documentReview: 'id-card',
  sharedFile: 'document-text',
};

export function NotificationSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const preferenceMutation = useNotificationPreferenceMutation(kind);
  const [pendingValue, setPendingValue] = useState(isEnabled);

  function handleChange(value: boolean): void {
    if (preferenceMutation.isPending) return;
    setPendingValue(value);
    preferenceMutation.mutate(value);
  }

  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      title={t(`account.notifications.${kind}.title`)}
      subtitle={t(`account.notifications.${kind}.hint`)}
      value={preferenceMutation.isPending ? pendingValue : isEnabled}
      onChange={handleChange}
    />
  );
}
