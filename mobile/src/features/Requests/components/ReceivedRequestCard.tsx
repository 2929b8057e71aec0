import { getSeatCount, hasTourPermission, type MemberTour, type ReceivedJoinRequest } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, ButtonRow, CallButton, Card, IconButton, Quote } from '../../../components';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { ResetCodeButton } from '../../Team/components/ResetCodeButton';

import type { ReasonPrompt } from './ReasonSheet';
import { RequestActions } from './RequestActions';

interface ReceivedRequestCardProps {
  request: ReceivedJoinRequest;
  tour: MemberTour;
  now: Date;
  onPromptReason: (prompt: ReasonPrompt) => void;
}

export function ReceivedRequestCard({ request, tour, now, onPromptReason }: ReceivedRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { composeEmail } = useExternalLinks();
  const { fullName, phone, email } = request.applicant;
  const canResetPassword = request.status === 'approved' && hasTourPermission(tour.membership, 'manageTour');
  const requestActions = (
    <RequestActions key={request.id} request={request} tour={tour} onPromptReason={onPromptReason} />
  );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={fullName} />
        <View className="flex-1">
          <AppText variant="item">{fullName}</AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              t('common.seatCount', { count: getSeatCount(request) }),
              t('requests.review.sentAt', { time: formatTimeAgo(request.createdAt, now) }),
            )}
          </AppText>
        </View>
        {phone ? <CallButton name={fullName} phone={phone} /> : null}
        {!phone && email ? (
          <IconButton
            icon="mail"
            variant="tonal"
            label={t('common.emailPerson', { name: fullName })}
            onPress={() => composeEmail(email)}
          />
        ) : null}
      </View>
      {request.note ? <Quote text={request.note} /> : null}
      {request.reason ? (
        <AppText color="textMuted">{t('requests.review.givenReason', { reason: request.reason })}</AppText>
      ) : null}
      {canResetPassword ? (
        <ButtonRow>
          <ResetCodeButton key={request.userId} userId={request.userId} fullName={fullName} size="compact" />
          {requestActions}
        </ButtonRow>
      ) : (
        requestActions
      )}
    </Card>
  );
}
