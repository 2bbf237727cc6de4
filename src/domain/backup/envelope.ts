import {z} from 'zod';

import {BACKUP_FORMAT, BACKUP_FORMAT_VERSION} from './backup';
import {CorruptBackupError, NewerBackupError, UnrecognizedBackupError} from './errors';
import {tryParseJson} from './tryParseJson';

export const SCRYPT_PARAMETERS = {cost: 65536, blockSize: 8, parallelization: 2} as const;

const BASE64_OF_12_BYTES = /^[A-Za-z0-9+/]{16}$/;
const BASE64_OF_16_BYTES = /^[A-Za-z0-9+/]{22}==$/;
const BYTE_ORDER_MARK = /^\uFEFF/;

const identitySchema = z.looseObject({format: z.literal(BACKUP_FORMAT)});

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  kdf: z.object({
    name: z.literal('scrypt'),
    // Fixed parameters keep a file from demanding unbounded time or memory.
    cost: z.literal(SCRYPT_PARAMETERS.cost),
    blockSize: z.literal(SCRYPT_PARAMETERS.blockSize),
    parallelization: z.literal(SCRYPT_PARAMETERS.parallelization),
    salt: z.string().regex(BASE64_OF_16_BYTES),
  }),
  cipher: z.object({name: z.literal('aes-256-gcm'), iv: z.string().regex(BASE64_OF_12_BYTES)}),
  checksum: z.hash('sha256').toLowerCase(),
  ciphertext: z.string(),
});

/** The unencrypted outer object of a backup file. */
export type BackupEnvelope = z.infer<typeof envelopeSchema>;

export function parseEnvelope(fileText: string): BackupEnvelope {
  const identity = identitySchema.safeParse(tryParseJson(fileText.replace(BYTE_ORDER_MARK, '')));
  if (!identity.success) {
    throw new UnrecognizedBackupError();
  }

  const {formatVersion} = identity.data;
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new NewerBackupError(formatVersion);
  }

  const envelope = envelopeSchema.safeParse(identity.data);
  if (!envelope.success) {
    throw new CorruptBackupError(z.prettifyError(envelope.error));
  }
  return envelope.data;
}
