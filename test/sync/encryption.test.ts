import {getRecordHeader, parseEntity} from '@domain/sync/syncEntity';
import {QuickCryptography} from '@platform/native/QuickCryptography';
import {deriveSyncKeys} from '@services/sync/deriveSyncKeys';
import {RecordCipher} from '@services/sync/RecordCipher';
import {getCredentials} from '@services/sync/syncCredentials';

import {buildAddition, USD_20_BILL} from '../builders';
import vector from '../fixtures/sync-vector.json';
import {createSyncedDevice, SYNC_KEY} from './syncFixture';

const cryptography = new QuickCryptography();
const cipher = new RecordCipher(cryptography, vector);

describe('the known-answer vector', () => {
  it('yields its keys from a sync key in decomposed form', async () => {
    const {syncKey, syncCode, authKey, encryptionKey, idSalt} = vector;

    const keys = await deriveSyncKeys(cryptography, {syncKey: syncKey.normalize('NFD'), syncCode});

    expect(keys).toEqual({authKey, encryptionKey, idSalt});
  });

  it.each(vector.examples)('decrypts to its $plaintext.type', ({plaintext, record}) => {
    const entity = parseEntity(cipher.decryptRecord(record));

    expect(entity).toEqual({type: plaintext.type, data: plaintext.data});
  });

  it.each(vector.examples)('encrypts to its $plaintext.type record', ({plaintext, record}) => {
    const iv = Buffer.from(record.ciphertext, 'base64').subarray(0, 12);
    jest.spyOn(cryptography, 'generateRandomBytes').mockReturnValueOnce(iv);

    expect(cipher.encryptEntity(plaintext)).toEqual(record);
  });
});

it.each([
  {state: 'deleted'},
  {updatedAt: '2030-01-01T00:00:00.000Z'},
  {id: vector.examples[1].record.id},
])('rejects a record whose header was changed to %j', changes => {
  expect(cipher.decryptRecord({...vector.examples[0].record, ...changes})).toBeNull();
});

it('keeps the record of a removed denomination active', () => {
  const {type, data} = vector.examples[1].plaintext;

  const header = getRecordHeader({type, data: {...data, deletedAt: data.updatedAt}}, vector.idSalt);

  expect(header.state).toBe('active');
});

it('sends no name, note, amount, face value, code or key', async () => {
  const {server, device, container} = await createSyncedDevice({name: 'Hidden drawer'});
  await device.ledgerService.saveTransaction(
    buildAddition(container, {[USD_20_BILL.id]: 98_765}, {note: 'wedding gift'}),
  );
  await device.syncService.syncNow();
  const {syncCode, encryptionKey, idSalt} = await getCredentials(device.platform.secretStore);
  const ledgerValues = ['Hidden drawer', 'wedding gift', '197530000', USD_20_BILL.id];
  const secrets = [...ledgerValues, SYNC_KEY, syncCode, encryptionKey, idSalt];

  const sentText = JSON.stringify(server.requests, (key, value) =>
    key === 'ciphertext' ? Buffer.from(value, 'base64').toString('latin1') : value,
  );

  expect(sentText).toContain(container.id);
  expect(secrets.filter(secret => sentText.includes(secret))).toEqual([]);
});
