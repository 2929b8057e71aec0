import { getDayCount, type ProgrammeItem, type ProgrammeItemInput, type TourDates } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { InvalidInputError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';
import type { Actor } from '../auth/Actor';
import { assertItemCapacity } from '../content/queries';
import { changeTourContent } from '../content/service';

import { insertProgrammeItem, updateProgrammeItem } from './queries';

function assertDayInTour(tour: TourDates, day: number): void {
  const dayCount = getDayCount(tour);
  if (day > dayCount) throw new InvalidInputError({ day: { code: 'tooLarge', limit: dayCount } });
}

export function addProgrammeItem(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: ProgrammeItemInput,
): Promise<ProgrammeItem> {
  return changeTourContent(context, actor, tourId, async (client, tour) => {
    assertDayInTour(tour, input.day);
    await assertItemCapacity(client, 'programme_items', tourId);
    return insertProgrammeItem(client, tourId, input);
  });
}

export function editProgrammeItem(
  context: ServerContext,
  actor: Actor,
  ids: TourItemIds,
  input: ProgrammeItemInput,
): Promise<ProgrammeItem> {
  return changeTourContent(context, actor, ids.tourId, (client, tour) => {
    assertDayInTour(tour, input.day);
    return updateProgrammeItem(client, ids, input);
  });
}
