import { isBlockingRequest, type TourDetail } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Banner, Button, ScreenFooter, TextLink } from '../../../components';
import { JoinRequestSheet } from '../../Requests/components/JoinRequestSheet';
import { useOwnRequestsQuery } from '../../Requests/hooks/requestQueries';

export function TourDetailFooter({ tour }: { tour: TourDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRequest = useOwnRequestsQuery().data?.some(
    (request) => request.tourId === tour.id && isBlockingRequest(request),
  );
  const isFull = tour.status === 'closed' && tour.availableSeatCount === 0;

  function openMyRequests(): void {
    setIsSheetOpen(false);
    navigation.navigate('MyRequests', undefined, { pop: true });
  }

  return (
    <ScreenFooter>
      {hasRequest && (
        <View className="flex-row items-center gap-3 pb-1">
          <AppText variant="secondary" color="textMuted" className="flex-1">
            {t('errors.REQUEST_ALREADY_EXISTS')}
          </AppText>
          <TextLink label={t('requests.title')} onPress={openMyRequests} />
        </View>
      )}
      {!hasRequest && tour.status !== 'published' && (
        <Banner tone="warning" message={t(`tours.unavailable.${isFull ? 'full' : tour.status}`)} />
      )}
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="max-w-full grow">
          <AppText variant="heading" numberOfLines={3}>
            {tour.priceText}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {tour.agencyName}
          </AppText>
        </View>
        <View className="max-w-full grow">
          <Button
            label={t('requests.requestToJoin')}
            isDisabled={hasRequest || tour.status !== 'published'}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </View>
      {isSheetOpen && <JoinRequestSheet tour={tour} onSent={openMyRequests} onClose={() => setIsSheetOpen(false)} />}
    </ScreenFooter>
  );
}
