import { connectSocket } from '../../test-utils';

import { buildHttpRequest } from './buildHttpRequest';
import { getCaller, type CallerName } from './callers';
import type { Scenario } from './createScenario';
import type { Operation, OperationInput } from './Operation';

export interface CallResult {
  /** `OK`, or the error's code. */
  code: string;
  isServerError: boolean;
  text: string;
}

function createRequestSender(server, caller, route: string) {
  return async (input: OperationInput): Promise<CallResult> => {
    const response = await server.app.inject(buildHttpRequest(route, caller, input));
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
  const [method, eventName] = operation.route.split(' ');
  const sendInput =
    method === 'EMIT'
      ? createEventSender(scenario.server, caller, eventName)
      : createRequestSender(scenario.server, caller, operation.route);
  return { validInput, sendCall: (input = validInput) => sendInput(input) };
}

export async function callOperation(
  scenario: Scenario,
  operation: Operation,
  callerName = operation.access.allowed[0],
) {
  return (await prepareCall(scenario, operation, callerName)).sendCall();
}
