import type { UserRole } from '@qafila/domain';

/** The authenticated caller of a route or socket event. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: UserRole;
  agencyId: string | null;
}
