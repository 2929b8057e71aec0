import type { Server } from '@qafila/server/src/app';

import type { TestApi } from './TestApi';

export function createInProcessApi({ app }: Server): TestApi {
  return { sendRequest: (request) => app.inject(request) };
}
