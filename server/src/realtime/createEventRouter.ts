import type { Acknowledgement, InputSchema } from '@qafila/domain';
import type { FastifyBaseLogger } from 'fastify';

import { ApiError } from '../errors';
import type { Actor } from '../features/auth/Actor';
import { convertToApiError, getErrorBody } from '../plugins/errorHandler';
import { parseInput } from '../plugins/validation';
import type { RateLimiter } from '../rateLimits';

interface EventDefinition<Input> {
  schema: InputSchema<Input>;
  /** Consumed once per event, valid or not, with the user's id as the key. */
  rateLimiter: RateLimiter;
  /** Resolves after the commit, with the acknowledgement's `data`. */
  handleEvent: (actor: Actor, input: Input) => Promise<unknown>;
}

/** One table of client events for all sockets, so that a socket holds a single listener. */
export interface EventRouter {
  registerEvent: <Input>(eventName: string, definition: EventDefinition<Input>) => void;
  listEventNames: () => string[];
  /** Never rejects. An event without a callback is handled too, and its result is dropped. */
  dispatchEvent: (actor: Actor, eventName: string, eventArguments: unknown[]) => Promise<void>;
}

export function createEventRouter(logger: FastifyBaseLogger): EventRouter {
  const handlers = new Map<string, (actor: Actor, payload: unknown) => Promise<unknown>>();

  async function runHandler(actor: Actor, eventName: string, payload: unknown): Promise<Acknowledgement<unknown>> {
    try {
      const handler = handlers.get(eventName);
      if (!handler) throw new ApiError(404, 'NOT_FOUND', `No handler matches eventName=${eventName}`);
      return { ok: true, data: await handler(actor, payload) };
    } catch (error) {
      return { ok: false, error: getErrorBody(convertToApiError(error, logger)) };
    }
  }

  return {
    registerEvent(eventName, { schema, rateLimiter, handleEvent }) {
      handlers.set(eventName, async (actor, payload) => {
        await rateLimiter.consume(actor.userId);
        return handleEvent(actor, parseInput(schema, payload));
      });
    },
    listEventNames: () => [...handlers.keys()],
    async dispatchEvent(actor, eventName, eventArguments) {
      const payload = eventArguments.find((argument) => typeof argument !== 'function');
      const acknowledgement = await runHandler(actor, eventName, payload ?? {});
      const callback = eventArguments.at(-1);
      if (typeof callback === 'function') callback(acknowledgement);
    },
  };
}
