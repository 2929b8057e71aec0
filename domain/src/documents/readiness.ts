import type { Traveller } from '../travellers';

import type { DocumentStatus, DocumentType } from './types';

/** A traveller's states, without any field of a document. */
export interface TravellerReadiness extends Traveller {
  /** Null for a type that was not sent. */
  documentStatuses: Record<DocumentType, DocumentStatus | null>;
  /** True when the tour's dates have moved since the submission, and the document is no longer valid long enough. */
  isDocumentExpiring: Record<DocumentType, boolean>;
  /** A file for the whole group counts for every traveller. */
  hasVisa: boolean;
  hasTicket: boolean;
}

export type DocumentState = DocumentStatus | 'missing' | 'expiring';

export const TRAVEL_REQUIREMENTS = ['passport', 'visa', 'ticket'] as const;
export type TravelRequirement = (typeof TRAVEL_REQUIREMENTS)[number];

export function getDocumentState(traveller: TravellerReadiness, type: DocumentType): DocumentState {
  const status = traveller.documentStatuses[type] ?? 'missing';
  return traveller.isDocumentExpiring[type] && status !== 'rejected' ? 'expiring' : status;
}

export function getPassportState(traveller: TravellerReadiness): DocumentState {
  return getDocumentState(traveller, 'passport');
}

export function canSubmitDocument(traveller: TravellerReadiness, type: DocumentType): boolean {
  return ['missing', 'rejected', 'expiring'].includes(getDocumentState(traveller, type));
}

/** True while the account holder has to send the passport, for the first time or again. */
export function needsPassport(traveller: TravellerReadiness): boolean {
  return canSubmitDocument(traveller, 'passport');
}

export function isRequirementMet(traveller: TravellerReadiness, requirement: TravelRequirement): boolean {
  if (requirement === 'passport') return getPassportState(traveller) === 'approved';
  return requirement === 'visa' ? traveller.hasVisa : traveller.hasTicket;
}

export function isReadyToTravel(traveller: TravellerReadiness): boolean {
  return TRAVEL_REQUIREMENTS.every((requirement) => isRequirementMet(traveller, requirement));
}
