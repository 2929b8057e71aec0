import { getCurrentHotel, type Hotel } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Icon, SectionHeader } from '../../../../components';
import type { SectionProps } from '../SectionProps';

import { HotelCard } from './HotelCard';
import { HotelRow } from './HotelRow';

export function HotelSection({ content: { hotels }, clock }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [expandedHotelId, setExpandedHotelId] = useState<string | null>(null);
  const currentHotel = getCurrentHotel(hotels, clock.date);
  if (!currentHotel) {
    return <EmptyState cover="makkahDay" icon="bed" title={t('trip.hotel.empty')} message={t('trip.notAddedYet')} />;
  }

  const laterHotels = hotels.slice(hotels.indexOf(currentHotel) + 1);
  const earlierHotels = hotels.slice(0, hotels.indexOf(currentHotel));

  function renderOtherHotel(hotel: Hotel): ReactElement {
    if (hotel.id === expandedHotelId) return <HotelCard key={hotel.id} hotel={hotel} today={clock.date} />;
    return (
      <HotelRow
        key={hotel.id}
        hotel={hotel}
        trailing={<Icon name="chevron-down" color="textMuted" />}
        onPress={() => setExpandedHotelId(hotel.id)}
      />
    );
  }

  return (
    <>
      <HotelCard hotel={currentHotel} today={clock.date} />
      {laterHotels.length > 0 && <SectionHeader title={t('trip.next')} />}
      {laterHotels.map(renderOtherHotel)}
      {earlierHotels.length > 0 && <SectionHeader title={t('trip.hotel.earlier')} />}
      {earlierHotels.map(renderOtherHotel)}
    </>
  );
}
