import {
  InvalidPinError,
  PinAttemptNotStoredError,
  PinHashUnreadableError,
  PinLockoutError,
  WrongPinError,
} from '@domain/lock/errors';
import {failStatements, simulateFullDisk} from '@test/databaseHelpers';
import {createServicesFixture} from '@test/ledgerFixture';

const PIN = '2468';
const WRONG_PIN = '1357';
const NEW_PIN = '00112233';

async function createPinFixture({failedAttemptCount = 0} = {}) {
  const fixture = await createServicesFixture();
  await fixture.lockService.setPin(PIN);
  for (let attempt = 0; attempt < failedAttemptCount; attempt += 1) {
    await expect(fixture.lockService.verifyPin(WRONG_PIN)).rejects.toThrow(WrongPinError);
  }
  return fixture;
}

describe('setPin', () => {
  it.each(['', '123', '123456789', '12a4', '1234\n'])('rejects %j', async pin => {
    const {lockService} = await createServicesFixture();

    await expect(lockService.setPin(pin)).rejects.toThrow(InvalidPinError);
  });

  it('stores a bcrypt hash in the secret store', async () => {
    const {platform} = await createPinFixture();

    expect(await platform.secretStore.getSecret('pinHash')).toMatch(/^\$2b\$07\$.{53}$/);
  });

  it('salts each hash', async () => {
    const {lockService, platform} = await createPinFixture();
    const firstHash = await platform.secretStore.getSecret('pinHash');

    await lockService.setPin(PIN);

    expect(await platform.secretStore.getSecret('pinHash')).not.toBe(firstHash);
  });

  it('invalidates the previous PIN', async () => {
    const {lockService} = await createPinFixture();

    await lockService.setPin(NEW_PIN);

    await expect(lockService.verifyPin(PIN)).rejects.toThrow(WrongPinError);
  });

  it('leaves a usable PIN when interrupted after the previous hash is deleted', async () => {
    const {lockService, platform} = await createPinFixture();
    const {secrets} = platform.secretStore;
    platform.secretStore.setSecret = async (name, value) => {
      secrets.delete(name);
      if (name === 'pinHash') {
        throw new Error('process killed');
      }
      secrets.set(name, value);
    };

    await expect(lockService.setPin(NEW_PIN)).rejects.toThrow('process killed');

    await expect(lockService.verifyPin(NEW_PIN)).resolves.toBeUndefined();
  });

  it('sets no lock when the hash cannot be stored', async () => {
    const {lockService, platform, settingsService} = await createServicesFixture();
    jest.spyOn(platform.secretStore, 'setSecret').mockRejectedValue(new Error('E_INTERNAL_ERROR'));

    await expect(lockService.setPin(PIN)).rejects.toThrow('E_INTERNAL_ERROR');

    expect(await settingsService.getSettings()).toMatchObject({lockMode: 'none'});
  });
});

describe('setLockMode', () => {
  it('deletes the PIN hash', async () => {
    const {lockService, platform} = await createPinFixture();

    await lockService.setLockMode('none');

    expect([...platform.secretStore.secrets.keys()]).toEqual(['databaseKey']);
  });

  it('keeps the PIN when the mode cannot be stored', async () => {
    const {lockService, platform} = await createPinFixture();
    const stopFailing = failStatements(platform, /COMMIT/);

    await expect(lockService.setLockMode('none')).rejects.toThrow('disk I/O error');

    stopFailing();
    await expect(lockService.verifyPin(PIN)).resolves.toBeUndefined();
  });
});

describe('verifyPin', () => {
  it('resets the counter after a correct fifth attempt', async () => {
    const {lockService, settingsService} = await createPinFixture({failedAttemptCount: 4});

    await lockService.verifyPin(PIN);

    expect(await settingsService.getSettings()).toMatchObject({
      failedPinAttempts: 0,
      lockoutUntil: null,
    });
  });

  it('rejects the correct PIN during a lockout', async () => {
    const {lockService} = await createPinFixture({failedAttemptCount: 5});

    await expect(lockService.verifyPin(PIN)).rejects.toThrow(PinLockoutError);
  });

  it('compares at most five of many concurrent attempts', async () => {
    const {lockService} = await createPinFixture();

    const errors = await Promise.all(
      Array.from({length: 8}, () => lockService.verifyPin(WRONG_PIN).catch(error => error)),
    );

    expect(errors.filter(error => error instanceof WrongPinError)).toHaveLength(5);
  });

  it.each([PIN, WRONG_PIN])('does not reveal whether %s is correct on a full disk', async pin => {
    const {lockService, platform} = await createPinFixture();
    simulateFullDisk(platform);

    await expect(lockService.verifyPin(pin)).rejects.toThrow(PinAttemptNotStoredError);
  });

  it('rejects when the hash is missing', async () => {
    const {lockService, platform} = await createPinFixture();
    await platform.secretStore.deleteSecret('pinHash');

    await expect(lockService.verifyPin(PIN)).rejects.toThrow(PinHashUnreadableError);
  });

  it('counts no attempt when the secret store cannot be read', async () => {
    const {lockService, platform, settingsService} = await createPinFixture();
    jest.spyOn(platform.secretStore, 'getSecret').mockRejectedValue(new Error('E_INTERNAL_ERROR'));

    await expect(lockService.verifyPin(PIN)).rejects.toThrow(PinHashUnreadableError);

    expect(await settingsService.getSettings()).toMatchObject({failedPinAttempts: 0});
  });
});

describe('getRemainingLockoutSeconds', () => {
  it('doubles after a failure that follows a lockout', async () => {
    const {lockService, platform} = await createPinFixture({failedAttemptCount: 5});
    platform.clock.advanceTime(30_000);

    await expect(lockService.verifyPin(WRONG_PIN)).rejects.toThrow(WrongPinError);

    expect(await lockService.getRemainingLockoutSeconds()).toBe(60);
  });

  it('survives a restart', async () => {
    const {platform} = await createPinFixture({failedAttemptCount: 5});
    platform.clock.advanceTime(3000);

    const {lockService} = await createServicesFixture(platform);

    expect(await lockService.getRemainingLockoutSeconds()).toBe(27);
  });

  it('counts down from the lockout duration after the clock is set back a year', async () => {
    const {lockService, platform} = await createPinFixture({failedAttemptCount: 5});
    platform.clock.setWallTime('2026-01-08T09:41:00.000Z');

    const secondsAtStart = await lockService.getRemainingLockoutSeconds();
    platform.clock.advanceTime(30_000);
    const secondsAtEnd = await lockService.getRemainingLockoutSeconds();

    expect([secondsAtStart, secondsAtEnd]).toEqual([30, 0]);
  });
});
