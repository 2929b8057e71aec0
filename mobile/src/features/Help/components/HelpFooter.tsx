import type { HelpAlert } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAppMutation } from '../../../hooks/useAppMutation';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { getFirstName } from '../../../utils/names';
import type { HelpContact } from '../getHelpContact';
import { useHelpActions } from '../hooks/useHelpActions';

interface HelpFooterProps {
  tourId: string;
  contact: HelpContact;
  alert: HelpAlert | undefined;
}

export function HelpFooter({ tourId, contact, alert }: HelpFooterProps): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useExternalLinks();
  const requestConfirmation = useConfirm();
  const { raiseAlert, closeAlert } = useHelpActions();
  const raiseMutation = useAppMutation({ mutationFn: raiseAlert });

  async function confirmClose(openAlert: HelpAlert): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('help.safe.title'),
      message: t('help.safe.message'),
      confirmLabel: t('help.close.confirm'),
    });
    if (isConfirmed) closeAlert(openAlert);
  }

  const callButton = (
    <Button
      variant={alert ? 'primary' : 'outline'}
      icon="call"
      label={t('common.callPerson', { name: contact.staffRole ? getFirstName(contact.name) : contact.name })}
      onPress={() => callPhone(contact.phone)}
    />
  );

  if (alert) {
    return (
      <>
        {callButton}
        <Button variant="outline" label={t('help.safe.action')} onPress={() => confirmClose(alert)} />
      </>
    );
  }

  return (
    <>
      <AppText variant="secondary" color="textMuted" align="center">
        {t('help.raiseHint')}
      </AppText>
      <Button
        icon="help-buoy"
        label={t('help.raise')}
        isLoading={raiseMutation.isPending}
        onPress={() => raiseMutation.mutate(tourId)}
      />
      {callButton}
    </>
  );
}
