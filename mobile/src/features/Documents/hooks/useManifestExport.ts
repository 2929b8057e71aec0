import type { Tour } from '@qafila/domain';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { useLocale } from '../../../i18n/useLocale';
import { fetchManifest } from '../../../services/api/documents';

/** The file stays until the app's next start, because an Android app can read it after the share sheet has closed. */
export function useManifestExport(tour: Tour): AppMutation {
  const { shareSheet } = useServices();
  const { http, files } = useSession();
  const locale = useLocale();

  return useAppMutation({
    async mutationFn() {
      const manifest = await fetchManifest(http, tour.id, locale);
      await shareSheet.shareFile(files.writeTemporaryFile(`manifest-${tour.startDate}.csv`, manifest), 'text/csv');
    },
  });
}
