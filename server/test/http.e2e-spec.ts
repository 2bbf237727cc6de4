import {setUpTestApp} from './support/test-app';

describe('with the database available', () => {
  const {createAgent, registerDevice} = setUpTestApp();

  it('passes the health check without a token', async () => {
    const response = await createAgent().get('/health');

    expect(response).toMatchObject({status: 200, body: {status: 'ok'}});
  });

  it.each([
    ['a page', agent => agent.get('/sync')],
    ['the health check', agent => agent.get('/health')],
    ['an unknown route', agent => agent.get('/unknown')],
    ['a body parser error', agent => agent.post('/sync').type('json').send('{')],
  ])('sends the cache and security headers with %s', async (_description, sendRequest) => {
    const {agent} = await registerDevice();

    const {headers} = await sendRequest(agent);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it('grants no cross-origin access', async () => {
    const {headers} = await createAgent().get('/health').set('Origin', 'https://example.com');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('distinguishes an unknown route from an unknown account', async () => {
    const response = await createAgent().post('/v2/devices');

    expect(response).toMatchObject({status: 404, body: {code: 'routeNotFound'}});
  });

  it.each([
    ['malformed JSON', 'application/json', '{"records":'],
    ['a form body', 'application/x-www-form-urlencoded', 'records='],
    ['an unsupported charset', 'application/json; charset=latin1', '{"records":[]}'],
  ])('rejects %s', async (_description, contentType, body) => {
    const {agent} = await registerDevice();

    const response = await agent.post('/sync').type(contentType).send(body);

    expect(response).toMatchObject({status: 400, body: {code: 'invalidRequest'}});
  });
});

describe('with the database unavailable', () => {
  const {createAgent, dropDatabase, registerDevice} = setUpTestApp();
  let device;

  beforeAll(async () => {
    device = await registerDevice();
    await dropDatabase();
  });

  it('fails the health check', async () => {
    const response = await createAgent().get('/health');

    expect(response).toMatchObject({status: 503, body: {code: 'databaseUnavailable'}});
  });

  it('answers a valid token with a server error that has no details', async () => {
    const response = await device.pullPage();

    expect(response.status).toBe(500);
    expect(response.body).toEqual({code: 'internalError', message: 'internal server error'});
  });
});
