import type { StaffAssignmentInput } from '@qafila/domain';

import type { HttpClient } from './httpClient';

export async function assignStaff(
  http: HttpClient,
  tourId: string,
  userId: string,
  input: StaffAssignmentInput,
): Promise<void> {
  await http.put(`/tours/${tourId}/staff/${userId}`, input);
}

export async function unassignStaff(http: HttpClient, tourId: string, userId: string): Promise<void> {
  await http.delete(`/tours/${tourId}/staff/${userId}`);
}
