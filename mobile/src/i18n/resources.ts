import type { Locale } from '@qafila/domain';

import { account } from './locales/account';
import { auth } from './locales/auth';
import { chat } from './locales/chat';
import { common } from './locales/common';
import { documents } from './locales/documents';
import { drafts } from './locales/drafts';
import { errors } from './locales/errors';
import { help } from './locales/help';
import { manage } from './locales/manage';
import { map } from './locales/map';
import { nextStep } from './locales/nextStep';
import { privacy } from './locales/privacy';
import { receipts } from './locales/receipts';
import { relay } from './locales/relay';
import { requests } from './locales/requests';
import { rituals } from './locales/rituals';
import { rollCall } from './locales/rollCall';
import { roster } from './locales/roster';
import { shortcuts } from './locales/shortcuts';
import { team } from './locales/team';
import { tours } from './locales/tours';
import { trip } from './locales/trip';
import { validation } from './locales/validation';

const NAMESPACES = {
  account,
  auth,
  chat,
  common,
  drafts,
  documents,
  errors,
  help,
  manage,
  map,
  nextStep,
  privacy,
  receipts,
  relay,
  requests,
  rituals,
  rollCall,
  roster,
  shortcuts,
  team,
  tours,
  trip,
  validation,
};

/** Returns all user text of one language; a key's first segment is its namespace. */
export function getTranslation(locale: Locale): Record<string, object> {
  return Object.fromEntries(Object.entries(NAMESPACES).map(([name, languages]) => [name, languages[locale]]));
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] } };
  }
}
