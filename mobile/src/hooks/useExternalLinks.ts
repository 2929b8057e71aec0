import type { Coordinates } from '@qafila/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { getDirectionsUrl } from '../utils/getDirectionsUrl';

interface ExternalLinks {
  openLink: (url: string) => void;
  callPhone: (phone: string) => void;
  composeEmail: (email: string) => void;
  /** A string is an address. */
  openDirections: (destination: Coordinates | string) => void;
}

export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { openUrl, deviceInfo } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    const openLink = (url: string): void => void openUrl(url).catch(() => showToast(t('common.noAppForLink'), 'error'));
    return {
      openLink,
      callPhone: (phone) => openLink(`tel:${phone}`),
      composeEmail: (email) => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
      openDirections: (destination) => openLink(getDirectionsUrl(deviceInfo.platform, destination)),
    };
  }, [deviceInfo, openUrl, showToast, t]);
}
