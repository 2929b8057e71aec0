import type { Message } from '../chat';
import type { Announcement } from '../content';
import type { HelpEvent, LocationPing } from '../locations';
import type { AnnouncementReceipt } from '../receipts';
import type { RelayDevice } from '../relay';
import type { JoinRequest } from '../requests';

import type { ErrorBody } from './errors';

/** Sent after the database commit. */
export type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

export interface ServerToClientEvents {
  'announcement:new': (announcement: Announcement) => void;
  'announcement:seen': (receipt: AnnouncementReceipt) => void;
  'message:new': (message: Message) => void;
  'message:deleted': (message: Message) => void;
  'team:updated': (event: { userId: string }) => void;
  'ping:new': (ping: LocationPing) => void;
  'help:new': (event: HelpEvent) => void;
  'relay:device': (event: { tourId: string; device: RelayDevice }) => void;
  'relay:rotated': (event: { tourId: string }) => void;
  'tour:updated': (event: { tourId: string }) => void;
  'request:updated': (request: JoinRequest) => void;
}
