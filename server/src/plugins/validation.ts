import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { createObjectSchema, createUuidField, isRecord, validateInput, type InputSchema } from '@qafila/domain';
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';

import { InvalidInputError } from '../errors';

interface YupTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends InputSchema<infer Output> ? Output : unknown;
}

/** A Fastify instance whose route schemas are Yup schemas, which also type the request. */
export type ApiApp = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, YupTypeProvider>;

export const idParams = createObjectSchema({ id: createUuidField() });
export const tourParams = createObjectSchema({ tourId: createUuidField() });
export const tourItemParams = createObjectSchema({ tourId: createUuidField(), itemId: createUuidField() });

export interface TourItemIds {
  tourId: string;
  itemId: string;
}

/** For input whose schema depends on stored data, and for socket events. */
export function parseInput<Output>(schema: InputSchema<Output>, input: unknown): Output {
  const result = validateInput(schema, input);
  if (!result.isValid) throw new InvalidInputError(result.issues);
  return result.value;
}

/** Validates the body of a PATCH together with the stored fields, because some rules span both. */
export function parsePatch<Output>(schema: InputSchema<Output>, storedFields: object, changedFields: unknown): Output {
  if (!isRecord(changedFields)) throw new InvalidInputError({ input: { code: 'invalid' } });
  return parseInput(schema, { ...storedFields, ...changedFields });
}

export function registerValidation(app: FastifyInstance): ApiApp {
  app.setValidatorCompiler<InputSchema<unknown>>(({ schema }) => (input: unknown) => {
    // Fastify passes null for a request without a body.
    const result = validateInput(schema, input ?? {});
    return result.isValid ? { value: result.value } : { error: new InvalidInputError(result.issues) };
  });
  return app.withTypeProvider<YupTypeProvider>();
}
