import type { RequestStatus } from './types';

const ALLOWED_TRANSITIONS: Record<RequestStatus, readonly RequestStatus[]> = {
  pending: ['approved', 'rejected', 'waitlisted', 'cancelled'],
  waitlisted: ['approved', 'rejected', 'cancelled'],
  approved: ['cancelled'],
  rejected: [],
  cancelled: [],
};

export function canTransitionRequest(currentStatus: RequestStatus, nextStatus: RequestStatus): boolean {
  return ALLOWED_TRANSITIONS[currentStatus].includes(nextStatus);
}

/** An open request awaits a decision, and its applicant may cancel it. */
export function isOpenRequest({ status }: { status: RequestStatus }): boolean {
  return status === 'pending' || status === 'waitlisted';
}

/** A blocking request prevents a second request by the same user for the same tour. */
export function isBlockingRequest(request: { status: RequestStatus }): boolean {
  return isOpenRequest(request) || request.status === 'approved';
}
