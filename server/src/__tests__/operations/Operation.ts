import type { TestUser } from '../../test-utils';

import type { Access } from './callers';
import type { Scenario } from './createScenario';

export interface OperationInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** The payload, for a socket event. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Operation {
  /** The method and the registered path, or `EMIT` and the name of a socket event. */
  route: string;
  /** Distinguishes several rows of one route. */
  variant?: string;
  access: Access;
  /**
   * Returns valid input, and creates any record that the call consumes. Include the optional fields: the
   * malformed-input test replaces only the values that are present. `caller` is undefined when anonymous.
   */
  createInput?: (scenario: Scenario, caller?: TestUser) => OperationInput | Promise<OperationInput>;
}

export function getTourParams({ tour }: Scenario): OperationInput {
  return { params: { tourId: tour.id } };
}
