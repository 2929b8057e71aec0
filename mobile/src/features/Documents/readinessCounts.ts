import { isRequirementMet, type TravellerReadiness, type TravelRequirement } from '@qafila/domain';

export function countTravellersWith(travellers: TravellerReadiness[], requirement: TravelRequirement): number {
  return travellers.filter((traveller) => isRequirementMet(traveller, requirement)).length;
}

export function countDocumentsToReview(travellers: TravellerReadiness[]): number {
  const statuses = travellers.flatMap(({ documentStatuses }) => Object.values(documentStatuses));
  return statuses.filter((status) => status === 'submitted').length;
}
