import type { StaffAssignmentInput } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../../context/SessionContext';
import { useAppMutation, type AppMutation } from '../../../hooks/useAppMutation';
import { assignStaff, unassignStaff } from '../../../services/api/staff';
import { getTourDependentKeys } from '../../Trip/hooks/tripQueries';

export function useAssignStaffMutation(tourId: string, userId: string): AppMutation<StaffAssignmentInput> {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: (input) => assignStaff(http, tourId, userId, input),
    invalidatedKeys: getTourDependentKeys(tourId),
    getSuccessMessage: () => t('common.saved'),
  });
}

export function useUnassignStaffMutation(tourId: string, userId: string): AppMutation {
  const { t } = useTranslation();
  const { http } = useSession();
  return useAppMutation({
    mutationFn: () => unassignStaff(http, tourId, userId),
    invalidatedKeys: getTourDependentKeys(tourId),
    getSuccessMessage: () => t('team.unassign.done'),
  });
}
