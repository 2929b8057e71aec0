import type { Announcement } from '@qafila/domain';

export type ReceiptsRouteParams = {
  SeenBy: { announcement: Announcement };
};
