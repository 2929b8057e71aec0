import type { ServerContext } from '../context';
import { purgeExpiredSessions } from '../features/auth/service';
import { purgeExpiredCodes } from '../features/codes/service';
import { purgeExpiredDocuments } from '../features/documents/documentDeletion';
import { purgeUnreferencedFiles } from '../features/files/fileDeletion';
import { purgeExpiredHelpEvents } from '../features/help/service';
import { purgeExpiredPings } from '../features/locations/service';
import { sendPush } from '../push/sendPush';

export interface JobDefinition {
  run: (context: ServerContext, payload: never) => Promise<void>;
  /** Cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
}

/** Keyed by graphile-worker task identifier. */
export const JOB_DEFINITIONS: Record<string, JobDefinition> = {
  sendPush: { run: sendPush },
  purgeUnreferencedFiles: { run: purgeUnreferencedFiles, schedule: '20 * * * *' },
  purgeExpiredCodes: { run: purgeExpiredCodes, schedule: '5 0 * * *' },
  purgeExpiredDocuments: { run: purgeExpiredDocuments, schedule: '5 0 * * *' },
  purgeExpiredSessions: { run: purgeExpiredSessions, schedule: '10 0 * * *' },
  purgeExpiredPings: { run: purgeExpiredPings, schedule: '40 * * * *' },
  purgeExpiredHelpEvents: { run: purgeExpiredHelpEvents, schedule: '45 * * * *' },
};
