import { getCoordinates, type Hotel } from '@qafila/domain';
import { useTranslation } from 'react-i18next';

import type { MapPin, PinKind } from '../../../services/device/map/MapViewProps';
import { joinDetails } from '../../../utils/joinDetails';
import type { MapPerson } from '../mapPeople';

import { usePersonText } from './usePersonText';

function getPinKind({ role, status }: MapPerson): PinKind {
  if (status === 'needsHelp') return 'alert';
  if (role === 'pilgrim') return status === 'stale' ? 'stalePilgrim' : 'pilgrim';
  return status === 'stale' ? 'staleStaff' : 'staff';
}

export function useMapPins(people: MapPerson[], hotel: Hotel | undefined, now: Date): MapPin[] {
  const { t } = useTranslation();
  const { formatLastSeen } = usePersonText();

  const pins = people.flatMap((person): MapPin[] => {
    if (!person.position) return [];
    const { lat, lng } = person.position;
    const description = joinDetails(t(`common.role.${person.role}`), formatLastSeen(person, now));
    return [{ id: person.userId, kind: getPinKind(person), lat, lng, title: person.fullName, description }];
  });

  const hotelCoordinates = hotel && getCoordinates(hotel);
  if (!hotelCoordinates) return pins;
  return [
    { ...hotelCoordinates, id: hotel.id, kind: 'hotel', title: hotel.name, description: t('map.yourHotel') },
    ...pins,
  ];
}
