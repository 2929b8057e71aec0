import { useTranslation } from 'react-i18next';

import type { Action } from '../components/TextLink';
import { useServices } from '../context/ServicesContext';

/** Returns the button of a denied permission, which opens this app's page in the system settings. */
export function useSystemSettingsAction(): Action {
  const { t } = useTranslation();
  const { openSystemSettings, crashReporter } = useServices();
  return { label: t('common.openSettings'), onPress: () => void openSystemSettings().catch(crashReporter.reportError) };
}
