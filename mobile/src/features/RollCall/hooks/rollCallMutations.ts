import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { deleteRollCall, insertRollCall, type RollCall } from '../../../services/local/rollCallStore';

/** Takes the title. */
export function useStartRollCallMutation(tourId: string): AppMutation<string, RollCall> {
  const { generateUuid } = useServices();
  const { database } = useSession();
  return useAppMutation({
    async mutationFn(title: string) {
      const rollCall = { id: generateUuid(), tourId, title, startedAt: new Date().toISOString() };
      insertRollCall(database, rollCall);
      return rollCall;
    },
  });
}

export function useDeleteRollCallMutation(): AppMutation<string> {
  const { t } = useTranslation();
  const { database } = useSession();
  return useAppMutation({
    mutationFn: async (rollCallId: string) => deleteRollCall(database, rollCallId),
    getSuccessMessage: () => t('common.deleted'),
  });
}
