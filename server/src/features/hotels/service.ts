import type { Hotel, HotelInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';

import { insertHotel, updateHotel } from './queries';

export function addHotel(context: ServerContext, actor: Actor, tourId: string, input: HotelInput): Promise<Hotel> {
  return changeTourContent(context, actor, tourId, async (client) => {
    await assertItemCapacity(client, 'hotels', tourId);
    return insertHotel(client, tourId, input);
  });
}

export function editHotel(context: ServerContext, actor: Actor, ids: TourItemIds, input: HotelInput): Promise<Hotel> {
  return changeTourContent(context, actor, ids.tourId, (client) => updateHotel(client, ids, input));
}
