import { connectSocket } from '../../test-utils';

import { getCaller, type CallerName } from './callers';
import type { Scenario } from './createScenario';
import type { Operation, OperationInput } from './Operation';

export interface CallResult {
  /** `OK`, or the error's code. */
  code: string;
  isServerError: boolean;
  text: string;
}

/** A lone surrogate, which encodeURIComponent rejects, becomes invalid UTF-8. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function createRequestSender(server, caller, method: string, path: string) {
  return async ({ params, query = {}, body, headers }: OperationInput): Promise<CallResult> => {
    const pathname = path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
    const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
    const response = await server.app.inject({
      method,
      url: `${pathname}?${search.join('&')}`,
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      headers: {
        ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const code = response.statusCode < 300 ? 'OK' : response.json().code;
    return { code, isServerError: response.statusCode >= 500, text: response.body };
  };
}

function getEventResult(acknowledgement): CallResult {
  const code = acknowledgement.ok ? 'OK' : acknowledgement.error.code;
  const isServerError = code === 'INTERNAL_ERROR' || code === 'SERVICE_UNAVAILABLE';
  return { code, isServerError, text: JSON.stringify(acknowledgement) };
}

function createEventSender(server, caller, eventName: string) {
  let connection;
  return ({ body }: OperationInput): Promise<CallResult> => {
    connection ??= connectSocket(server, caller ?? {});
    return connection.then(
      async ({ socket }) => getEventResult(await socket.emitWithAck(eventName, body)),
      (handshakeError) => getEventResult({ ok: false, error: handshakeError.data }),
    );
  };
}

/** Creates the valid input of `operation` for a caller. `sendCall` sends it, or the input that it is given. */
export async function prepareCall(scenario: Scenario, operation: Operation, callerName: CallerName) {
  const caller = await getCaller(scenario, callerName);
  const validInput = (await operation.createInput?.(scenario, caller)) ?? {};
  const [method, target] = operation.route.split(' ');
  const sendInput =
    method === 'EMIT'
      ? createEventSender(scenario.server, caller, target)
      : createRequestSender(scenario.server, caller, method, target);
  return { validInput, sendCall: (input = validInput) => sendInput(input) };
}

export async function callOperation(
  scenario: Scenario,
  operation: Operation,
  callerName = operation.access.allowed[0],
) {
  return (await prepareCall(scenario, operation, callerName)).sendCall();
}
