import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SharingSwitch } from './SharingSwitch';
import { Banner, Card, type IconName } from '../../../components';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { revalidateSharing } from '../../../services/location/locationSharing';
import { useLocationAccess } from '../hooks/useLocationAccess';

/** The sharing switch, above a banner when the phone gives the app no location. */
export function SharingCard({ icon }: { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const access = useLocationAccess();
  const isBlocked = access === 'denied' || access === 'servicesOff';

  // Turns the switch off together with the banner's appearance, instead of at the next ping.
  useEffect(() => {
    if (isBlocked) revalidateSharing(services, session).catch(session.reportUnexpectedError);
  }, [isBlocked, services, session]);

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void services.openSystemSettings().catch(session.reportUnexpectedError),
  };

  return (
    <>
      <Card isPadded={false}>
        <SharingSwitch icon={icon} />
      </Card>
      {isBlocked && (
        <Banner tone="warning" icon="location" message={t(`map.blocked.${access}`)} action={settingsAction} />
      )}
    </>
  );
}
