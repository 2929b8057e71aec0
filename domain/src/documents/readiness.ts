import type { DocumentStatus, DocumentType } from './types';
import type { Traveller } from '../travellers';

/** A traveller's states, without any field of a document. */
export interface TravellerReadiness extends Traveller {
  /** Null for a type that was not sent. */
  documentStatuses: Record<DocumentType, DocumentStatus | null>;
  /** A file for the whole group counts for every traveller. */
  hasVisa: boolean;
  hasTicket: boolean;
}

export const TRAVEL_REQUIREMENTS = ['passport', 'visa', 'ticket'] as const;
export type TravelRequirement = (typeof TRAVEL_REQUIREMENTS)[number];

export function isRequirementMet(traveller: TravellerReadiness, requirement: TravelRequirement): boolean {
  if (requirement === 'passport') return traveller.documentStatuses.passport === 'approved';
  return requirement === 'visa' ? traveller.hasVisa : traveller.hasTicket;
}

export function isReadyToTravel(traveller: TravellerReadiness): boolean {
  return TRAVEL_REQUIREMENTS.every((requirement) => isRequirementMet(traveller, requirement));
}
