import type { Hotel } from '@qafila/domain';
import type { ReactElement, ReactNode } from 'react';

import { Cover, ListGroup, ListRow } from '../../../../components';
import { useFormatters } from '../../../../i18n/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';

import { getHotelCover } from './getHotelCover';

interface HotelRowProps {
  hotel: Hotel;
  trailing?: ReactNode;
  onPress: () => void;
}

export function HotelRow({ hotel, trailing, onPress }: HotelRowProps): ReactElement {
  const { formatDateRange } = useFormatters();
  return (
    <ListGroup>
      <ListRow
        leading={<Cover name={getHotelCover(hotel)} className="my-1.5 size-14 rounded-tile" />}
        title={hotel.name}
        subtitle={joinDetails(hotel.city, formatDateRange(hotel.checkIn, hotel.checkOut))}
        trailing={trailing}
        onPress={onPress}
      />
    </ListGroup>
  );
}
