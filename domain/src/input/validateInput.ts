import { ValidationError, type Schema } from 'yup';

const ISSUE_CODES = [
  'required',
  'invalid',
  'invalidCharacters',
  'invalidNumber',
  'invalidDate',
  'invalidTime',
  'invalidEmail',
  'invalidCode',
  'invalidPhone',
  'invalidIdentifier',
  'invalidDocumentNumber',
  'tooShort',
  'tooLong',
  'tooSmall',
  'tooLarge',
  'endBeforeStart',
  'dateInPast',
  'tourTooLong',
  'incompleteCoordinates',
] as const;

/** Schemas use an issue code as each Yup message; the app translates it and the server describes it. */
export type IssueCode = (typeof ISSUE_CODES)[number];

export interface FieldIssue {
  code: IssueCode;
  limit?: number;
}

/** The first issue of each invalid field, keyed by field path. */
export type FieldIssues = Record<string, FieldIssue>;

export type InputSchema<Output> = Pick<Schema, 'validateSync'> & { __outputType: Output };

export type ValidationResult<Output> = { isValid: true; value: Output } | { isValid: false; issues: FieldIssues };

function getFieldIssues(error: ValidationError): FieldIssues {
  const issues: FieldIssues = {};
  for (const { path, message, params } of error.inner) {
    const code = ISSUE_CODES.find((candidate) => candidate === message) ?? 'invalid';
    issues[path || 'input'] ??= typeof params?.limit === 'number' ? { code, limit: params.limit } : { code };
  }
  return issues;
}

/** Normalises and validates `input`. Issues never contain input values, so they are safe to log. */
export function validateInput<Output>(schema: InputSchema<Output>, input: unknown): ValidationResult<Output> {
  try {
    return { isValid: true, value: schema.validateSync(input, { abortEarly: false, disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { isValid: false, issues: getFieldIssues(error) };
  }
}
