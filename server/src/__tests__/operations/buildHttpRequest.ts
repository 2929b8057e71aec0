import type { TestUser } from '../../test-utils';

import type { OperationInput } from './Operation';

/** A lone surrogate, which encodeURIComponent rejects, becomes invalid UTF-8. */
function encodeUrlValue(value: unknown): string {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

/** `route` is an `Operation.route`. The returned `url` has no origin. */
export function buildHttpRequest(route: string, caller: TestUser | undefined, input: OperationInput) {
  const { params, query = {}, body, headers } = input;
  const [method, path] = route.split(' ');
  const pathname = path.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  return {
    method,
    url: `${pathname}?${search.join('&')}`,
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    headers: {
      ...(caller && { authorization: `Bearer ${caller.accessToken}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  };
}
