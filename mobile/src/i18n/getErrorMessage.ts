import type { TFunction } from 'i18next';

import { ApiError } from '../services/api/ApiError';

/** A code from a newer server, and any other error, gets the general message. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const generalMessage = t('errors.INTERNAL_ERROR');
  return error instanceof ApiError ? t(`errors.${error.code}`, generalMessage) : generalMessage;
}
