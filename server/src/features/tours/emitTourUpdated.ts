import type { ServerContext } from '../../context';
import { getTourRoom } from '../../realtime/rooms';

/** Makes the sockets in `rooms`, by default every member's, refetch the tour. Call after the commit. */
export function emitTourUpdated(
  { realtime }: ServerContext,
  tourId: string,
  rooms: string[] = [getTourRoom(tourId)],
): void {
  realtime.io.to(rooms).emit('tour:updated', { tourId });
}
