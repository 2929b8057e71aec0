import type { Traveller } from '../travellers';

import { canSubmitDocument } from './rules';
import type { DocumentStatus, DocumentType } from './types';

/** A traveller's states, without any field of a document. */
export interface TravellerReadiness extends Traveller {
  /** Null for a type that was not sent. */
  documentStatuses: Record<DocumentType, DocumentStatus | null>;
  /** True when the tour's dates have moved since the submission, and the passport is no longer valid long enough. */
  isPassportExpiring: boolean;
  /** A file for the whole group counts for every traveller. */
  hasVisa: boolean;
  hasTicket: boolean;
}

export type PassportState = DocumentStatus | 'missing' | 'expiring';

export const TRAVEL_REQUIREMENTS = ['passport', 'visa', 'ticket'] as const;
export type TravelRequirement = (typeof TRAVEL_REQUIREMENTS)[number];

export function getPassportState({ documentStatuses, isPassportExpiring }: TravellerReadiness): PassportState {
  const status = documentStatuses.passport ?? 'missing';
  return isPassportExpiring && status !== 'rejected' ? 'expiring' : status;
}

/** True while the account holder has to send the passport, for the first time or again. */
export function needsPassport({ documentStatuses }: TravellerReadiness): boolean {
  return canSubmitDocument(documentStatuses.passport);
}

export function isRequirementMet(traveller: TravellerReadiness, requirement: TravelRequirement): boolean {
  if (requirement === 'passport') return getPassportState(traveller) === 'approved';
  return requirement === 'visa' ? traveller.hasVisa : traveller.hasTicket;
}

export function isReadyToTravel(traveller: TravellerReadiness): boolean {
  return TRAVEL_REQUIREMENTS.every((requirement) => isRequirementMet(traveller, requirement));
}
