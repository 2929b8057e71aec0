import { once } from 'node:events';
import { createServer } from 'node:http';

import { createTestServices } from '../../../test-utils/createTestServices';
import { writeTokens } from '../../local/tokenStore';
import { createSession } from '../../session/createSession';

const KEY = 'recording.mp3';
const CONTENT = Buffer.from('0123456789');

let server;
let handleFileRequest;
let services;

function handleRequest(request, response) {
  response.setHeader('connection', 'close');
  if (request.url.startsWith('/auth/')) response.end('{ "accessToken": "valid", "refreshToken": "refresh" }');
  else if (request.headers.authorization === 'Bearer valid') handleFileRequest(response);
  else response.writeHead(401).end('{ "code": "UNAUTHENTICATED" }');
}

async function startSession({ userId = 'user', accessToken = 'valid' } = {}) {
  await writeTokens(services.secureStorage, userId, { accessToken, refreshToken: 'refresh' });
  return createSession(services, userId, jest.fn());
}

beforeEach(async () => {
  handleFileRequest = jest.fn((response) => response.end(CONTENT));
  server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  services = await createTestServices(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => void server.close());

describe('downloadFile', () => {
  it('requests a file once for concurrent and later calls', async () => {
    const { files } = await startSession();

    await Promise.all([files.downloadFile('audio', KEY), files.downloadFile('audio', KEY)]);
    await files.downloadFile('audio', KEY);

    expect(handleFileRequest).toHaveBeenCalledTimes(1);
  });

  it('reports progress, then the saved file', async () => {
    const { files } = await startSession();
    const observable = files.observeFile('audio', KEY);
    const states = [];
    observable.subscribe(() => states.push(observable.getValue()));

    const uri = await files.downloadFile('audio', KEY);

    expect(states).toMatchObject([{ progress: 0 }, { progress: 0.5 }, { status: 'saved', uri }]);
  });

  it('refreshes an expired access token', async () => {
    const { files } = await startSession({ accessToken: 'expired' });

    const uri = await files.downloadFile('audio', KEY);

    expect(await services.fileSystem.readBase64(uri)).toBe(CONTENT.toString('base64'));
  });

  it('keeps nothing of an interrupted download', async () => {
    const { files } = await startSession();
    services.fileTransfer.isInterrupted.setValue(true);

    await expect(files.downloadFile('audio', KEY)).rejects.toMatchObject({ code: 'SERVER_UNREACHABLE' });

    expect(services.fileSystem.listAllPaths()).toEqual([]);
  });

  it('does not find the partial file of a download during which the app was killed', async () => {
    const { files } = await startSession();
    await new Promise((resolve) => {
      services.fileTransfer.downloadFile = (path) => {
        resolve(services.fileSystem.writeFile(path, CONTENT.subarray(0, 5)));
        return new Promise(() => undefined);
      };
      void files.downloadFile('audio', KEY);
    });

    const restartedSession = await startSession();

    expect(restartedSession.files.findFile('audio', KEY)).toBeNull();
  });
});

describe('uploadFile', () => {
  it.each([
    ["the server's refusal", 415, '{ "code": "UNSUPPORTED_MEDIA_TYPE" }', 'UNSUPPORTED_MEDIA_TYPE'],
    ["a captive portal's page", 200, '<html>', 'SERVER_UNREACHABLE'],
  ])('rejects for %s', async (_description, statusCode, body, expectedCode) => {
    const { files } = await startSession();
    handleFileRequest.mockImplementation((response) => response.writeHead(statusCode).end(body));

    const upload = files.uploadFile(services.fileSystem.createCacheFile(KEY, CONTENT));

    await expect(upload).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('saved files', () => {
  it.each([
    ['chosen', 0],
    ['forced', 1],
  ])('after a %s sign-out, number %i', async (reason, expectedFileCount) => {
    const session = await startSession();
    await session.files.downloadFile('audio', KEY);

    await session.signOut(reason);

    expect(services.fileSystem.listAllPaths()).toHaveLength(expectedFileCount);
  });

  it('are hidden from another account', async () => {
    await (await startSession()).files.downloadFile('audio', KEY);

    const otherSession = await startSession({ userId: 'other' });

    expect(otherSession.files.findFile('audio', KEY)).toBeNull();
  });
});
