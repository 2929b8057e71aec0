import type { TestConfig } from 'yup';

import type { IssueCode } from './validateInput';

function isDateText(value: unknown): value is string {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/**
 * Returns a Yup test for the end field of a date or date-time range. It passes when either value is
 * malformed, because that field reports its own issue.
 */
export function createDateRangeRule(
  code: IssueCode,
  startFieldName: string,
  isValidRange: (start: string, end: string) => boolean,
  limit?: number,
): TestConfig<string> {
  return {
    name: code,
    message: code,
    params: { limit },
    test: (end, { parent }) => {
      const start: unknown = parent[startFieldName];
      return !isDateText(start) || !isDateText(end) || isValidRange(start, end);
    },
  };
}
