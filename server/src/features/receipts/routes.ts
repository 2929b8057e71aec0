import { createSinglePage, receiptBatchSchema } from '@qafila/domain';

import type { ServerContext } from '../../context';
import { tourParams, type ApiApp } from '../../plugins/validation';

import { getReceiptSummaries, storeReceipts } from './service';

export function registerReceiptRoutes(app: ApiApp, context: ServerContext): void {
  app.post('/me/announcement-receipts', { schema: { body: receiptBatchSchema } }, async ({ actor, body }, reply) => {
    await storeReceipts(context, actor, body.announcementIds);
    return reply.code(204).send();
  });

  app.get('/tours/:tourId/announcement-receipts', { schema: { params: tourParams } }, async ({ actor, params }) =>
    createSinglePage(await getReceiptSummaries(context, actor, params.tourId)),
  );
}
