import { isOpenRequest, getSeatCount, type OwnJoinRequest, type RequestStatus } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Button, Card, Quote, Touchable, type BadgeAppearance } from '../../../components';
import { useConfirm } from '../../../context/ConfirmContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { TourHeading } from '../../Tours/components/TourHeading';
import { useDecideRequestMutation } from '../hooks/requestQueries';

import { ApprovedRequestDetails } from './ApprovedRequestDetails';

const STATUS_BADGES: Record<RequestStatus, BadgeAppearance> = {
  pending: { tone: 'warning', icon: 'time' },
  waitlisted: { tone: 'primary', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
};

export function OwnRequestCard({ request, now }: { request: OwnJoinRequest; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const decideMutation = useDecideRequestMutation(request.tourId);

  async function handleCancel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('requests.withdraw.title'),
      message: t('requests.withdraw.message', { tour: request.tour.title }),
      confirmLabel: t('requests.withdraw.confirm'),
      cancelLabel: t('requests.withdraw.keep'),
      isDestructive: true,
    });
    if (isConfirmed) decideMutation.mutate({ requestId: request.id, action: 'cancel' });
  }

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('TourDetail', { tourId: request.tourId })}>
        <TourHeading
          tour={request.tour}
          detail={t('common.seatCount', { count: getSeatCount(request) })}
          badge={<Badge {...STATUS_BADGES[request.status]} label={t(`requests.status.${request.status}`)} />}
        />
      </Touchable>
      {request.status === 'pending' && (
        <AppText color="textMuted">
          {t('requests.pendingHint', { time: formatTimeAgo(request.createdAt, now) })}
        </AppText>
      )}
      {request.status === 'waitlisted' && !request.reason && (
        <AppText color="textMuted">{t('requests.waitlistedHint')}</AppText>
      )}
      {request.reason ? <Quote text={request.reason} /> : null}
      {request.status === 'approved' && <ApprovedRequestDetails tour={request.tour} now={now} />}
      {isOpenRequest(request) && (
        <Button
          variant="outline"
          size="compact"
          label={t('requests.withdraw.action')}
          isLoading={decideMutation.isPending}
          onPress={handleCancel}
        />
      )}
    </Card>
  );
}
