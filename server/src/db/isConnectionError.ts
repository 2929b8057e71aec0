/** SQLSTATE classes 08 (connection), 53 (insufficient resources) and 57 (operator intervention), and socket errors. */
const ERROR_CODE_PATTERN = /^(08...|53...|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;

/** pg reports these conditions without a code. */
const ERROR_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** True when the database is temporarily unavailable, so that the client may retry. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ('code' in error && ERROR_CODE_PATTERN.test(String(error.code))) || ERROR_MESSAGE_PATTERN.test(error.message);
}
