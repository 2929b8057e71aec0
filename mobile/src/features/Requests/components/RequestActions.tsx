import {
  canSeatParty,
  canTransitionRequest,
  getSeatCount,
  hasTourPermission,
  isOpenRequest,
  type MemberTour,
  type ReceivedJoinRequest,
} from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ButtonRow } from '../../../components';
import { useDecideRequestMutation } from '../hooks/requestQueries';

import type { ReasonPrompt } from './ReasonSheet';

interface RequestActionsProps {
  request: ReceivedJoinRequest;
  tour: MemberTour;
  onPromptReason: (prompt: ReasonPrompt) => void;
}

/** A 409 on approval refetches the tour, whose new seat count leaves only waitlist and reject. */
export function RequestActions({ request, tour, onPromptReason }: RequestActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const decideMutation = useDecideRequestMutation(tour.id);

  if (request.status === 'approved' && hasTourPermission(tour.membership, 'manageTour')) {
    return (
      <Button
        variant="outline"
        size="compact"
        label={t('requests.action.cancel')}
        onPress={() => onPromptReason({ request, action: 'cancel' })}
      />
    );
  }
  if (!isOpenRequest(request) || !hasTourPermission(tour.membership, 'decideRequests')) return null;

  const hasSeats = canSeatParty(tour, request);
  return (
    <>
      {!hasSeats && (
        <Banner
          tone="warning"
          message={
            tour.availableSeatCount === 0
              ? t('requests.review.noSeats')
              : t('requests.review.tooFewSeats', { needed: getSeatCount(request), count: tour.availableSeatCount })
          }
        />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          size="compact"
          label={t('requests.action.reject')}
          onPress={() => onPromptReason({ request, action: 'reject' })}
        />
        {canTransitionRequest(request.status, 'waitlisted') && (
          <Button
            variant={hasSeats ? 'outline' : 'primary'}
            size="compact"
            label={t('requests.action.waitlist')}
            onPress={() => onPromptReason({ request, action: 'waitlist' })}
          />
        )}
        {hasSeats && tour.status !== 'finished' && (
          <Button
            size="compact"
            label={t('requests.action.approve')}
            isLoading={decideMutation.isPending}
            onPress={() => decideMutation.mutate({ requestId: request.id, action: 'approve' })}
          />
        )}
      </ButtonRow>
    </>
  );
}
