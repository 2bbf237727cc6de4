import {OfflineError, RequestTimeoutError, ServerUnreachableError} from '@domain/sync/errors';
import {createTestPlatform} from '@test/createTestPlatform';
import {InMemorySyncServer} from '@test/sync/InMemorySyncServer';

import {SyncApiClient} from './SyncApiClient';

jest.useFakeTimers();

function createClient() {
  const server = new InMemorySyncServer();
  const platform = createTestPlatform({httpAdapter: server.httpAdapter});
  const client = new SyncApiClient(platform, {serverUrl: 'https://sync.example.com', token: 'a'});
  return {server, platform, client};
}

it.each([
  {status: 401, body: {code: 'invalidToken'}, expected: 'syncAccountMissing'},
  {status: 403, body: 'Forbidden', expected: 'syncAccountMissing'},
  {status: 502, body: 'Bad Gateway', expected: 'syncUnreachable'},
  {status: 429, body: {code: 'rateLimitExceeded'}, expected: 'syncRateLimited'},
  {status: 413, body: {code: 'accountQuotaExceeded'}, expected: 'syncQuotaExceeded'},
  {status: 413, body: {code: 'recordTooLarge'}, expected: 'syncRejected'},
  {status: 404, body: {code: 'routeNotFound'}, expected: 'syncUnexpectedResponse'},
  {status: 200, body: '<html>Sign in to Wi-Fi</html>', expected: 'syncUnexpectedResponse'},
])('maps status $status with body $body to $expected', async ({status, body, expected}) => {
  const {server, client} = createClient();
  server.forcedResponse = {status, body};

  await expect(client.pullRecords(null)).rejects.toMatchObject({payload: {code: expected}});
});

it('reports a network error as an unreachable server', async () => {
  const {server, client} = createClient();
  server.isOffline = true;

  await expect(client.pullRecords(null)).rejects.toThrow(ServerUnreachableError);
});

it('sends nothing while the device is offline', async () => {
  const {server, platform, client} = createClient();
  platform.connectivity.setConnected(false);

  await expect(client.pullRecords(null)).rejects.toThrow(OfflineError);

  expect(server.requests).toEqual([]);
});

it('times out after exactly 15 seconds', async () => {
  const {server, client} = createClient();
  server.delayMs = 60_000;
  const onRejected = jest.fn();
  client.pullRecords(null).catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.any(RequestTimeoutError));
});

it('does not time out while a slow response makes progress', async () => {
  function httpAdapter({onDownloadProgress}) {
    setTimeout(onDownloadProgress, 10_000);
    return new Promise(resolve => setTimeout(resolve, 20_000, {status: 204}));
  }
  const client = new SyncApiClient(createTestPlatform({httpAdapter}), {
    serverUrl: 'https://sync.example.com',
  });

  const [result] = await Promise.allSettled([
    client.revokeToken(),
    jest.advanceTimersByTimeAsync(20_000),
  ]);

  expect(result.status).toBe('fulfilled');
});
