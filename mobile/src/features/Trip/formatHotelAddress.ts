import type { Hotel } from '@qafila/domain';

export function formatHotelAddress({ address, city }: Hotel): string {
  return `${address}, ${city}`;
}
