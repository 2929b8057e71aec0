import type { JoinRequestInput, OwnJoinRequest, Page, ReceivedJoinRequest } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export type RequestAction = 'approve' | 'reject' | 'waitlist' | 'cancel';

export interface RequestDecision {
  requestId: string;
  action: RequestAction;
  reason?: string | null;
}

export async function fetchOwnRequests(http: HttpClient): Promise<OwnJoinRequest[]> {
  return (await http.get<Page<OwnJoinRequest>>('/me/requests')).data.items;
}

export async function fetchReceivedRequests(http: HttpClient, tourId: string): Promise<ReceivedJoinRequest[]> {
  return (await http.get<Page<ReceivedJoinRequest>>(`/tours/${tourId}/requests`)).data.items;
}

export async function createJoinRequest(http: HttpClient, tourId: string, input: JoinRequestInput): Promise<void> {
  await http.post(`/tours/${tourId}/requests`, input);
}

export async function decideJoinRequest(
  http: HttpClient,
  { requestId, action, reason }: RequestDecision,
): Promise<void> {
  await http.post(`/requests/${requestId}/${action}`, { reason });
}
