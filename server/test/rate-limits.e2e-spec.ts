import {buildAuthKey, buildRecord} from './support/builders';
import {setUpTestApp} from './support/test-app';

function registerFromAddress(agent, forwardedFor) {
  return agent
    .post('/devices')
    .set('X-Forwarded-For', forwardedFor)
    .send({authKey: buildAuthKey(), shouldCreateAccount: true});
}

describe('default device rate limit', () => {
  const {registerDevice} = setUpTestApp();

  it('admits the 201 pulls and 201 pushes of a first sync of 100,000 transactions', async () => {
    const device = await registerDevice();
    const statuses = new Set();

    for (let batchIndex = 0; batchIndex < 201; batchIndex++) {
      statuses.add((await device.pullPage()).status);
      statuses.add((await device.pushRecords([])).status);
    }

    expect([...statuses]).toEqual([200]);
  });
});

describe('device rate limit of 2 a minute', () => {
  const {registerDevice} = setUpTestApp({DEVICE_REQUESTS_PER_MINUTE: '2'});
  let device;

  beforeEach(async () => {
    device = await registerDevice();
    await device.pullPage().expect(200);
    await device.pullPage().expect(200);
  });

  it('rejects the third request and says when to retry', async () => {
    const response = await device.pullPage();

    expect(response).toMatchObject({
      status: 429,
      headers: {'retry-after': '60'},
      body: {code: 'rateLimitExceeded'},
    });
  });

  it('stores no record of a rejected push', async () => {
    const otherDevice = await registerDevice(device.authKey);

    await device.pushRecords([buildRecord()]).expect(429);

    expect((await otherDevice.pullPage()).body.records).toEqual([]);
  });

  it('admits another device at the same address', async () => {
    const otherDevice = await registerDevice(device.authKey);

    expect((await otherDevice.pullPage()).status).toBe(200);
  });
});

describe('registration rate limit of 1 a minute without a trusted proxy', () => {
  const {createAgent} = setUpTestApp({REGISTRATIONS_PER_MINUTE: '1'});

  it('counts by socket address and ignores X-Forwarded-For', async () => {
    await registerFromAddress(createAgent(), '203.0.113.1').expect(201);

    const response = await registerFromAddress(createAgent(), '203.0.113.2');

    expect(response).toMatchObject({status: 429, body: {code: 'rateLimitExceeded'}});
  });

  it('does not limit the health check', async () => {
    await createAgent().get('/health');

    expect((await createAgent().get('/health')).status).toBe(200);
  });
});

describe('registration rate limit of 1 a minute behind a trusted proxy', () => {
  const {createAgent} = setUpTestApp({REGISTRATIONS_PER_MINUTE: '1', TRUSTED_PROXIES: 'loopback'});

  it('counts each forwarded address separately', async () => {
    await registerFromAddress(createAgent(), '203.0.113.1').expect(201);

    const response = await registerFromAddress(createAgent(), '203.0.113.2');

    expect(response.status).toBe(201);
  });

  it('counts by the address that the proxy appended', async () => {
    await registerFromAddress(createAgent(), '203.0.113.3').expect(201);

    const response = await registerFromAddress(createAgent(), '198.51.100.1, 203.0.113.3');

    expect(response.status).toBe(429);
  });
});
