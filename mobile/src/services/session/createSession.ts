import type { AccountDeletionInput } from '@qafila/domain';
import type { QueryClient } from '@tanstack/react-query';

import { eraseAccountDatabase, openAccountDatabase, type AccountDatabase } from '../../db/accountDatabase';
import type { SignOutReason } from '../../store/authSlice';
import type { Unsubscribe } from '../../utils/createObservable';
import { deleteCurrentUser } from '../api/account';
import { ApiError } from '../api/ApiError';
import { createRealtimeClient, type RealtimeClient } from '../api/createRealtimeClient';
import { createTokenProvider } from '../api/createTokenProvider';
import { createAuthenticatedClient, type AccessTokenProvider, type HttpClient } from '../api/httpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { createFileService } from '../files/createFileService';
import type { FileService } from '../files/FileService';
import { deleteTokens } from '../local/tokenStore';
import { createOutbox, type Outbox } from '../outbox/createOutbox';
import { OUTBOX_KINDS } from '../outbox/outboxKinds';

import { endLogin } from './loginRevocation';
import { createPersistOptions, createQueryClient, type PersistOptions } from './queryCache';

type SignOutListener = (reason: SignOutReason) => void | Promise<void>;

export type SessionServices = Pick<
  DeviceServices,
  'serverUrl' | 'isOnline' | 'secureStorage' | 'sqlite' | 'crashReporter' | 'fileSystem' | 'fileTransfer'
>;

/** The clients and local data of one signed-in account. */
export interface Session {
  userId: string;
  http: HttpClient;
  tokenProvider: AccessTokenProvider;
  realtime: RealtimeClient;
  database: AccountDatabase;
  outbox: Outbox;
  files: FileService;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  /** For work that no screen awaits. It ignores an ApiError, which is expected on a weak connection. */
  reportUnexpectedError: (error: unknown) => void;
  /** Listeners stop their feature's work and, for a chosen sign-out, delete its data outside SQLite. */
  onSignOut: (listener: SignOutListener) => Unsubscribe;
  /** A chosen sign-out erases the account's local data; a forced one keeps it for the next sign-in. */
  signOut: (reason: SignOutReason) => Promise<void>;
  /** Deletes the account on the server, and then signs out as a chosen sign-out does. */
  deleteAccount: (input: AccountDeletionInput) => Promise<void>;
}

export function createSession(
  services: SessionServices,
  userId: string,
  onSignedOut: (reason: SignOutReason) => void,
): Session {
  const signOutListeners = new Set<SignOutListener>();
  const tokenProvider = createTokenProvider(services, userId, () => void forceSignOut());
  const http = createAuthenticatedClient(services, tokenProvider);
  const database = openAccountDatabase(services.sqlite, userId);
  const realtime = createRealtimeClient(services, tokenProvider);
  const queryClient = createQueryClient();
  const files = createFileService(services, userId, tokenProvider);
  let isSignedIn = true;
  let pendingDeletion: Promise<void> | undefined;

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    if (!isSignedIn) return;
    isSignedIn = false;
    files.abortTransfers();
    for (const listener of [...signOutListeners]) {
      await Promise.resolve(reason).then(listener).catch(reportUnexpectedError);
    }
    if (reason === 'chosen') await endLogin(http, services.secureStorage, userId).catch(reportUnexpectedError);
    await deleteTokens(services.secureStorage, userId).catch(reportUnexpectedError);
    onSignedOut(reason);
    if (reason === 'chosen') {
      eraseAccountDatabase(database);
      files.deleteAllFiles();
    } else {
      files.deleteFilesExcept('temporary', []);
    }
  }

  async function forceSignOut(): Promise<void> {
    // A deletion ends the login before its response arrives, and a forced sign-out would keep the local data.
    await Promise.allSettled([pendingDeletion]);
    await signOut('forced');
  }

  return {
    userId,
    http,
    tokenProvider,
    realtime,
    database,
    outbox: createOutbox({ userId, http, realtime, database, files, queryClient, reportUnexpectedError }, OUTBOX_KINDS),
    queryClient,
    files,
    persistOptions: createPersistOptions(database, () => isSignedIn),
    reportUnexpectedError,
    onSignOut(listener) {
      signOutListeners.add(listener);
      return () => void signOutListeners.delete(listener);
    },
    signOut,
    deleteAccount(input) {
      pendingDeletion = deleteCurrentUser(http, input).then(() => signOut('chosen'));
      return pendingDeletion;
    },
  };
}
