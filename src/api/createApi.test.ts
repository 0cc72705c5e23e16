import {createMemoryTokenStorage} from '../../test/adapters/memoryTokenStorage';
import {
  buildResponse,
  dropRequest,
  rejectWithStatus,
  type Request,
  type RequestHandler,
} from '../../test/store/network';
import {buildAccessToken} from '../../test/store/seedDevice';
import {createApi} from './createApi';

const EXPIRED_TOKEN = buildAccessToken('2020-01-01T00:00:00Z');
const REVOKED_TOKEN = buildAccessToken('2100-01-01T00:00:00Z');
/** Its `exp` is in the past, as every new token's is on a device with a fast clock. */
const NEW_TOKENS = {
  accessToken: buildAccessToken('2021-01-01T00:00:00Z'),
  refreshToken: 'second',
};

async function setUpApi(accessToken: string) {
  const tokenStorage = createMemoryTokenStorage();
  await tokenStorage.writeTokens({accessToken, refreshToken: 'first'});
  const onRefusal = jest.fn();
  const handleRefresh = jest.fn<ReturnType<RequestHandler>, [Request]>(
    async request => buildResponse(request, NEW_TOKENS),
  );
  const handleRequest = jest.fn(async (request: Request) =>
    request.headers.Authorization === `Bearer ${NEW_TOKENS.accessToken}`
      ? buildResponse(request, {})
      : rejectWithStatus(request, 401, 'unauthorized'),
  );
  const {http, session} = createApi('https://api.invalid', {
    tokenStorage,
    onRefusal,
  });
  http.defaults.adapter = request =>
    request.url === '/auth/refresh'
      ? handleRefresh(request)
      : handleRequest(request);
  await session.restoreTokens();
  return {http, session, tokenStorage, onRefusal, handleRefresh, handleRequest};
}

it('refreshes an expired token before the request', async () => {
  const {http, handleRequest, tokenStorage} = await setUpApi(EXPIRED_TOKEN);

  await http.get('/sync');

  expect(handleRequest).toHaveBeenCalledTimes(1);
  expect(await tokenStorage.readTokens()).toEqual(NEW_TOKENS);
});

it('shares one refresh between concurrent 401s', async () => {
  const {http, handleRefresh} = await setUpApi(REVOKED_TOKEN);

  await Promise.all([
    http.get('/sync'),
    http.get('/account'),
    http.get('/exercises'),
  ]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('repeats the body when it retries after a 401', async () => {
  const {http} = await setUpApi(REVOKED_TOKEN);

  const response = await http.post('/sync', {goals: []});

  expect(response.config.data).toBe('{"goals":[]}');
});

it('does not refresh on every request when the clock is fast', async () => {
  const {http, handleRefresh} = await setUpApi(EXPIRED_TOKEN);

  await http.get('/sync');
  await http.get('/sync');

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('ends the session when a refreshed token also gets a 401', async () => {
  const {http, handleRequest, onRefusal} = await setUpApi(REVOKED_TOKEN);
  handleRequest.mockImplementation(request =>
    rejectWithStatus(request, 401, 'unauthorized'),
  );

  await expect(http.get('/sync')).rejects.toMatchObject({
    code: 'sessionExpired',
  });

  expect(handleRequest).toHaveBeenCalledTimes(2);
  expect(onRefusal.mock.calls).toEqual([['sessionExpired']]);
});

it.each<[string, RequestHandler]>([
  ['offline', dropRequest],
  ['server', request => rejectWithStatus(request, 503)],
  ['rateLimited', request => rejectWithStatus(request, 429)],
])(
  'keeps the session when the refresh fails with code %s',
  async (code, handler) => {
    const {http, handleRefresh, onRefusal} = await setUpApi(EXPIRED_TOKEN);
    handleRefresh.mockImplementationOnce(handler);

    await expect(http.get('/sync')).rejects.toMatchObject({code});

    expect(onRefusal).not.toHaveBeenCalled();
    await expect(http.get('/sync')).resolves.toMatchObject({status: 200});
  },
);

it('does not use tokens that could not be persisted', async () => {
  const {http, session, tokenStorage} = await setUpApi(EXPIRED_TOKEN);
  jest
    .spyOn(tokenStorage, 'writeTokens')
    .mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(http.get('/sync')).rejects.toMatchObject({code: 'storage'});

  expect(session.getTokens()?.refreshToken).toBe('first');
});

it('stores no tokens from a refresh that was in flight at sign-out', async () => {
  const {http, session, tokenStorage, handleRefresh} =
    await setUpApi(EXPIRED_TOKEN);
  handleRefresh.mockImplementationOnce(async request => {
    await session.clearTokens();
    return buildResponse(request, NEW_TOKENS);
  });

  await expect(http.get('/sync')).rejects.toMatchObject({
    code: 'sessionExpired',
  });

  expect(await tokenStorage.readTokens()).toBeNull();
});

it("does not retry a request with the next user's token", async () => {
  const {http, session, handleRequest} = await setUpApi(REVOKED_TOKEN);
  handleRequest.mockImplementationOnce(async request => {
    await session.clearTokens();
    await session.storeTokens(NEW_TOKENS);
    return rejectWithStatus(request, 401, 'unauthorized');
  });

  await expect(http.post('/sync', {})).rejects.toThrow('canceled');

  expect(handleRequest).toHaveBeenCalledTimes(1);
});
