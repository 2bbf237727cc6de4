import {parseEnvironment} from './environment.config';

const DATABASE_URL = 'postgres://cashfold:secret@127.0.0.1:5432/cashfold';

describe('parseEnvironment', () => {
  it('has a default for every variable but DATABASE_URL', () => {
    expect(parseEnvironment({DATABASE_URL})).toEqual({
      DATABASE_URL,
      HOST: '127.0.0.1',
      PORT: 3000,
      TRUSTED_PROXIES: [],
      DEVICE_REQUESTS_PER_MINUTE: 1200,
      REGISTRATIONS_PER_MINUTE: 20,
      ACCOUNT_QUOTA_BYTES: 1_073_741_824,
      LOG_LEVEL: 'info',
    });
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const environment = parseEnvironment({
      DATABASE_URL,
      TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1',
    });

    expect(environment.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/cashfold'],
    ['HOST', ''],
    ['PORT', ''],
    ['PORT', '65536'],
    ['TRUSTED_PROXIES', 'true'],
    ['DEVICE_REQUESTS_PER_MINUTE', '0'],
    ['REGISTRATIONS_PER_MINUTE', '1.5'],
    ['ACCOUNT_QUOTA_BYTES', '1GB'],
    ['LOG_LEVEL', 'verbose'],
  ])('names %s in the error when it is %j', (name, value) => {
    expect(() => parseEnvironment({DATABASE_URL, [name]: value})).toThrow(name);
  });
});
