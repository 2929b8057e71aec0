import { getHolyCity, type Hotel } from '@qafila/domain';

import type { CoverName } from '../../../../components';

export function getHotelCover(hotel: Hotel): CoverName {
  return getHolyCity(hotel) === 'madinah' ? 'madinahDawn' : 'makkahDay';
}
