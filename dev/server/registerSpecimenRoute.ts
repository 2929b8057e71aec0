import type { Server } from '@qafila/server/src/app';

import { renderSpecimenPhoto } from '../specimens/renderSpecimenPhoto';
import { getSpecimens, type SpecimenName } from '../specimens/specimens';

/** Serves the fake camera's photos. */
export function registerSpecimenRoute({ app }: Server): void {
  app.get<{ Params: { name: SpecimenName } }>('/dev/specimens/:name', async ({ params }, reply) =>
    reply.type('image/jpeg').send(await renderSpecimenPhoto(getSpecimens()[params.name])),
  );
}
