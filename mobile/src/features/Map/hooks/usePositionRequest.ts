import type { Position } from '@qafila/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useAppMutation } from '../../../hooks/useAppMutation';

import { locationKeys } from './locationQueries';

const POSITION_TIMEOUT_MS = 10_000;

const FAILURE_REASONS = {
  granted: 'noFix',
  undetermined: 'denied',
  denied: 'denied',
  servicesOff: 'servicesOff',
} as const;

interface PositionRequest {
  /** Asks for permission where needed. Without a position it shows the reason as a toast. */
  requestPosition: (onPosition: (position: Position) => void) => void;
  isLocating: boolean;
}

export function usePositionRequest(): PositionRequest {
  const { t } = useTranslation();
  const { location } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate, isPending } = useAppMutation({
    invalidatedKeys: [locationKeys.access],
    async mutationFn(onPosition: (position: Position) => void) {
      const access = await location.requestAccess();
      const position = await location.getPosition(POSITION_TIMEOUT_MS);
      if (!position) return showToast(t(`map.noPosition.${FAILURE_REASONS[access]}`), 'error');
      queryClient.setQueriesData({ queryKey: locationKeys.ownPosition }, position);
      onPosition(position);
    },
  });

  return { requestPosition: mutate, isLocating: isPending };
}
