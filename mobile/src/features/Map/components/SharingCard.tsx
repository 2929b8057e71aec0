import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, type IconName } from '../../../components';
import { useSystemSettingsAction } from '../../../hooks/useSystemSettingsAction';
import { useSharingBlockReason } from '../hooks/useSharingBlockReason';

import { SharingSwitch } from './SharingSwitch';

/** The sharing switch, above a banner when the phone gives the app no location. */
export function SharingCard({ icon }: { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const blockReason = useSharingBlockReason();
  const settingsAction = useSystemSettingsAction();

  return (
    <>
      <Card isPadded={false}>
        <SharingSwitch icon={icon} />
      </Card>
      {blockReason && (
        <Banner tone="warning" icon="location" message={t(`map.blocked.${blockReason}`)} action={settingsAction} />
      )}
    </>
  );
}
