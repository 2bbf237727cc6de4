import {v5 as generateUuidV5} from 'uuid';
import {z} from 'zod';

import {getErrorMessage} from '../AppError';
import type {Container} from '../ledger/container';
import type {Denomination} from '../ledger/denomination';
import {
  containerSchema,
  denominationSchema,
  lineSchema,
  transactionSchema,
} from '../ledger/entitySchemas';
import type {TransactionWithLines} from '../ledger/transaction';
import type {Timestamp} from '../timestamps';
import {NewerRecordError, UnreadableRecordError} from './errors';

const SCHEMA_VERSION = 1;

/** In push order: a transaction refers to its containers and denominations. */
export const ENTITY_TYPES = ['container', 'denomination', 'transaction'] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];

export type SyncEntity =
  | {type: 'container'; data: Container}
  | {type: 'denomination'; data: Denomination}
  | {type: 'transaction'; data: TransactionWithLines};

export type RecordError = NewerRecordError | UnreadableRecordError;

/** The fields of a record that the server can read. */
export interface RecordHeader {
  id: string;
  updatedAt: Timestamp;
  state: 'active' | 'undone' | 'deleted';
}

const versionSchema = z.object({schemaVersion: z.int().positive()});
const envelopeSchema = z.object({type: z.enum(ENTITY_TYPES), data: z.unknown()});
const linesSchema = z.object({lines: z.array(lineSchema)});

export function getRecordHeader({type, data}: SyncEntity, idSalt: string): RecordHeader {
  const {id, updatedAt} = data;
  switch (type) {
    case 'container':
      return {id, updatedAt, state: data.deletedAt === null ? 'active' : 'deleted'};
    case 'denomination':
      // The entity id would reveal the face value. A removed value can be added again.
      return {id: generateUuidV5(idSalt, id), updatedAt, state: 'active'};
    case 'transaction':
      return {id, updatedAt, state: data.undone ? 'undone' : 'active'};
  }
}

export function serializeEntity({type, data}: SyncEntity): string {
  return JSON.stringify({schemaVersion: SCHEMA_VERSION, type, data});
}

function validateEntity({type, data}: z.infer<typeof envelopeSchema>): SyncEntity {
  switch (type) {
    case 'container':
      return {type, data: containerSchema.parse(data)};
    case 'denomination':
      return {type, data: denominationSchema.parse(data)};
    case 'transaction':
      return {type, data: Object.assign(transactionSchema.parse(data), linesSchema.parse(data))};
  }
}

/** The inverse of `serializeEntity`. `plaintext` is null for a record that failed to decrypt. */
export function parseEntity(plaintext: string | null): SyncEntity | RecordError {
  if (plaintext === null) {
    return new UnreadableRecordError('decryption failed');
  }
  try {
    const envelope: unknown = JSON.parse(plaintext);
    const {schemaVersion} = versionSchema.parse(envelope);
    return schemaVersion > SCHEMA_VERSION
      ? new NewerRecordError(schemaVersion, SCHEMA_VERSION)
      : validateEntity(envelopeSchema.parse(envelope));
  } catch (error) {
    return new UnreadableRecordError(getErrorMessage(error));
  }
}
