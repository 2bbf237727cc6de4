import type {SyncRecord} from '@api/SyncApiClient';
import {
  getRecordHeader,
  type RecordHeader,
  serializeEntity,
  type SyncEntity,
} from '@domain/sync/syncEntity';
import type {AesGcmParameters, Cryptography} from '@platform/Cryptography';

import type {SyncKeys} from './deriveSyncKeys';

const IV_LENGTH_BYTES = 12;

export class RecordCipher {
  private readonly key: Uint8Array;
  private readonly idSalt: string;

  constructor(
    private readonly cryptography: Cryptography,
    {encryptionKey, idSalt}: SyncKeys,
  ) {
    this.key = cryptography.convertTextToBytes(encryptionKey, 'base64');
    this.idSalt = idSalt;
  }

  encryptEntity(entity: SyncEntity): SyncRecord {
    return this.encryptRecord(getRecordHeader(entity, this.idSalt), serializeEntity(entity));
  }

  encryptRecord(header: RecordHeader, plaintext: string): SyncRecord {
    const iv = this.cryptography.generateRandomBytes(IV_LENGTH_BYTES);
    const encryptedBytes = this.cryptography.encryptAesGcm(
      this.cryptography.convertTextToBytes(plaintext, 'utf8'),
      this.getParameters(header, iv),
    );
    const bytes = new Uint8Array(IV_LENGTH_BYTES + encryptedBytes.length);
    bytes.set(iv);
    bytes.set(encryptedBytes, IV_LENGTH_BYTES);
    return {...header, ciphertext: this.cryptography.convertBytesToText(bytes, 'base64')};
  }

  /** Returns null when the ciphertext or the header fails authentication. */
  decryptRecord(record: SyncRecord): string | null {
    try {
      const bytes = this.cryptography.convertTextToBytes(record.ciphertext, 'base64');
      const plaintextBytes = this.cryptography.decryptAesGcm(
        bytes.subarray(IV_LENGTH_BYTES),
        this.getParameters(record, bytes.slice(0, IV_LENGTH_BYTES)),
      );
      return this.cryptography.convertBytesToText(plaintextBytes, 'utf8');
    } catch {
      return null;
    }
  }

  /** The header is authenticated, so that the server cannot forge a deletion or swap records. */
  private getParameters({id, updatedAt, state}: RecordHeader, iv: Uint8Array): AesGcmParameters {
    const headerText = `${id}|${updatedAt}|${state}`;
    const associatedData = this.cryptography.convertTextToBytes(headerText, 'utf8');
    return {key: this.key, iv, associatedData};
  }
}
