import {v7 as generateUuidV7} from 'uuid';

import {RecordCipher} from '@services/sync/RecordCipher';
import {getCredentials} from '@services/sync/syncCredentials';

function buildHeader() {
  return {id: generateUuidV7(), updatedAt: '2027-01-08T09:41:00.000Z', state: 'active'};
}

export function buildUndecryptableRecord() {
  return {...buildHeader(), ciphertext: Buffer.alloc(64).toString('base64')};
}

/** A record with any `envelope`, encrypted as another client of the device's account would. */
export async function buildEncryptedRecord({platform}, envelope) {
  const cipher = new RecordCipher(
    platform.cryptography,
    await getCredentials(platform.secretStore),
  );
  return cipher.encryptRecord(buildHeader(), JSON.stringify(envelope));
}
