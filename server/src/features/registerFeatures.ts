import type { ServerContext } from '../context';
import type { ApiApp } from '../plugins/validation';
import { registerAccountRoutes } from './account/routes';
import { registerAgencyRoutes } from './agencies/routes';
import { registerAnnouncementRoutes } from './announcements/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerCodeRoutes } from './codes/routes';
import { registerContentRoutes } from './content/routes';
import { registerConversationRoutes } from './conversations/routes';
import { registerDeviceRoutes } from './devices/routes';
import { registerDraftRoutes } from './drafts/routes';
import { registerFileRoutes } from './files/routes';
import { registerHealthRoutes } from './health/routes';
import { registerHotelRoutes } from './hotels/routes';
import { registerLegRoutes } from './legs/routes';
import { registerMessageRoutes } from './messages/routes';
import { registerProgrammeRoutes } from './programme/routes';
import { registerRequestRoutes } from './requests/routes';
import { registerRitualRoutes } from './rituals/routes';
import { registerStaffRoutes } from './staff/routes';
import { registerTourListRoutes } from './tourList/routes';
import { registerTourRoutes } from './tours/routes';
import { registerTravellerRoutes } from './travellers/routes';

/** Registers every HTTP route and socket event. */
export async function registerFeatures(app: ApiApp, context: ServerContext): Promise<void> {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerAgencyRoutes(app, context);
  registerCodeRoutes(app, context);
  registerDeviceRoutes(app, context);
  await registerFileRoutes(app, context);
  registerTourListRoutes(app, context);
  registerTourRoutes(app, context);
  registerDraftRoutes(app, context);
  registerRequestRoutes(app, context);
  registerTravellerRoutes(app, context);
  registerStaffRoutes(app, context);
  registerContentRoutes(app, context);
  registerProgrammeRoutes(app, context);
  registerHotelRoutes(app, context);
  registerLegRoutes(app, context);
  registerAnnouncementRoutes(app, context);
  registerConversationRoutes(app, context);
  registerMessageRoutes(app, context);
  registerRitualRoutes(app, context);
}
