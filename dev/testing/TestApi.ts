export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface TestRequest {
  method: HttpMethod;
  url: string;
  body?: object;
  headers?: Record<string, string>;
}

export interface TestResponse {
  statusCode: number;
  headers: Record<string, unknown>;
  rawPayload: Buffer;
  json: <Body>() => Body;
}

/** A server that has the fixture routes, reached in process or over HTTP. */
export interface TestApi {
  sendRequest: (request: TestRequest) => Promise<TestResponse>;
}

export async function assertSuccess(pendingResponse: Promise<TestResponse>): Promise<void> {
  const { statusCode, rawPayload } = await pendingResponse;
  if (statusCode >= 300) throw new Error(`Unexpected statusCode=${statusCode}: ${rawPayload}`);
}

/** Returns the JSON body of a successful response, and throws for any other. */
export async function readBody<Body>(pendingResponse: Promise<TestResponse>): Promise<Body> {
  await assertSuccess(pendingResponse);
  return (await pendingResponse).json();
}
