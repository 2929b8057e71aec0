import { getNightCount, type TourDetail } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

import { AgencyContact } from './AgencyContact';

/** The hotels, itinerary summary and agency of a tour. */
export function TourOutline({ tour }: { tour: TourDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatTourDay } = useFormatters();

  return (
    <>
      <SectionHeader title={t('tours.hotels')} />
      <ListGroup>
        {tour.hotels.length === 0 && <ListRow icon="bed" tone="neutral" title={t('tours.notAnnounced')} />}
        {tour.hotels.map((hotel) => (
          <ListRow
            key={hotel.id}
            icon="bed"
            title={hotel.name}
            subtitle={joinDetails(hotel.city, t('common.nightCount', { count: getNightCount(hotel) }))}
          />
        ))}
      </ListGroup>

      <SectionHeader title={t('tours.itinerary')} />
      <ListGroup>
        {tour.itinerary.length === 0 && <ListRow icon="calendar" tone="neutral" title={t('tours.notAnnounced')} />}
        {tour.itinerary.map(({ day, titles }) => (
          <ListRow key={day} icon="calendar" title={formatTourDay(tour, day)} subtitle={joinDetails(...titles)} />
        ))}
      </ListGroup>

      <AgencyContact tour={tour} />
    </>
  );
}
