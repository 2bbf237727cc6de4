import {getErrorMessage} from '@domain/AppError';
import {BACKUP_FORMAT, BACKUP_FORMAT_VERSION, type EncryptedPayload} from '@domain/backup/backup';
import {type BackupEnvelope, parseEnvelope, SCRYPT_PARAMETERS} from '@domain/backup/envelope';
import {CorruptBackupError, WrongPassphraseError} from '@domain/backup/errors';
import type {AesGcmParameters, Cryptography} from '@platform/Cryptography';

const KEY_LENGTH_BYTES = 32;
const SALT_LENGTH_BYTES = 16;
const IV_LENGTH_BYTES = 12;
const ASSOCIATED_DATA = `${BACKUP_FORMAT}:${BACKUP_FORMAT_VERSION}`;

/** Converts between the payload's JSON text, the encrypted payload and the bytes of the file. */
export class BackupCodec {
  constructor(private readonly cryptography: Cryptography) {}

  async encryptPayload(payloadText: string, passphrase: string): Promise<EncryptedPayload> {
    const {cryptography} = this;
    const salt = cryptography.generateRandomBytes(SALT_LENGTH_BYTES);
    const iv = cryptography.generateRandomBytes(IV_LENGTH_BYTES);
    const parameters = await this.deriveCipherParameters(passphrase, salt, iv);
    const plaintext = cryptography.convertTextToBytes(payloadText, 'utf8');
    return {salt, iv, ciphertext: cryptography.encryptAesGcm(plaintext, parameters)};
  }

  async decryptPayload(
    {salt, iv, ciphertext}: EncryptedPayload,
    passphrase: string,
  ): Promise<string> {
    const parameters = await this.deriveCipherParameters(passphrase, salt, iv);
    let plaintext: Uint8Array;
    try {
      plaintext = this.cryptography.decryptAesGcm(ciphertext, parameters);
    } catch {
      throw new WrongPassphraseError();
    }
    return this.cryptography.convertBytesToText(plaintext, 'utf8');
  }

  encodeFile({salt, iv, ciphertext}: EncryptedPayload): Uint8Array {
    const {cryptography} = this;
    const envelope: BackupEnvelope = {
      format: BACKUP_FORMAT,
      formatVersion: BACKUP_FORMAT_VERSION,
      kdf: {
        name: 'scrypt',
        ...SCRYPT_PARAMETERS,
        salt: cryptography.convertBytesToText(salt, 'base64'),
      },
      cipher: {name: 'aes-256-gcm', iv: cryptography.convertBytesToText(iv, 'base64')},
      checksum: this.computeChecksum(ciphertext),
      ciphertext: cryptography.convertBytesToText(ciphertext, 'base64'),
    };
    return cryptography.convertTextToBytes(JSON.stringify(envelope, null, 2), 'utf8');
  }

  decodeFile(fileBytes: Uint8Array): EncryptedPayload {
    const envelope = parseEnvelope(this.cryptography.convertBytesToText(fileBytes, 'utf8'));
    const ciphertext = this.decodeBase64(envelope.ciphertext);
    if (this.computeChecksum(ciphertext) !== envelope.checksum) {
      throw new CorruptBackupError(`checksum ${envelope.checksum} does not match the ciphertext`);
    }
    return {
      salt: this.decodeBase64(envelope.kdf.salt),
      iv: this.decodeBase64(envelope.cipher.iv),
      ciphertext,
    };
  }

  private async deriveCipherParameters(
    passphrase: string,
    salt: Uint8Array,
    iv: Uint8Array,
  ): Promise<AesGcmParameters> {
    const {cryptography} = this;
    const key = await cryptography.deriveScryptKey({
      ...SCRYPT_PARAMETERS,
      // Keyboards differ in how they compose the same characters.
      password: cryptography.convertTextToBytes(passphrase.normalize('NFKC'), 'utf8'),
      salt,
      keyLength: KEY_LENGTH_BYTES,
    });
    return {key, iv, associatedData: cryptography.convertTextToBytes(ASSOCIATED_DATA, 'utf8')};
  }

  private computeChecksum(ciphertext: Uint8Array): string {
    return this.cryptography.convertBytesToText(this.cryptography.computeSha256(ciphertext), 'hex');
  }

  private decodeBase64(text: string): Uint8Array {
    try {
      return this.cryptography.convertTextToBytes(text, 'base64');
    } catch (error) {
      throw new CorruptBackupError(getErrorMessage(error));
    }
  }
}
