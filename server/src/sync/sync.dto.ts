import {createZodDto} from 'nestjs-zod';
import {z} from 'zod';
import type {ErrorCode} from '../errors/error-code';
import {parseCursor} from './cursor';
import {RECORD_STATES} from './record-version';
import {
  MAX_BATCH_RECORD_COUNT,
  MAX_CIPHERTEXT_BYTES,
  MAX_PAGE_RECORD_COUNT,
} from './sync.constants';

function addIssue(context: z.RefinementCtx, errorCode: ErrorCode, message: string): void {
  context.addIssue({code: 'custom', message, params: {errorCode}});
}

function checkCiphertextSize(ciphertext: string, context: z.RefinementCtx): void {
  const byteCount = Buffer.byteLength(ciphertext, 'base64');
  if (byteCount > MAX_CIPHERTEXT_BYTES) {
    addIssue(context, 'recordTooLarge', `byteCount ${byteCount} exceeds ${MAX_CIPHERTEXT_BYTES}`);
  }
}

/** A preprocessor, because `z.array().max()` validates every element before the length. */
function checkBatchLength(batch: unknown, context: z.RefinementCtx): unknown {
  if (Array.isArray(batch) && batch.length > MAX_BATCH_RECORD_COUNT) {
    addIssue(context, 'tooManyRecords', `length ${batch.length} exceeds ${MAX_BATCH_RECORD_COUNT}`);
  }
  return batch;
}

function checkUniqueIds(records: SyncRecord[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  for (const {id} of records) {
    if (seenIds.has(id)) {
      addIssue(context, 'duplicateRecordId', `id ${id} occurs more than once`);
    }
    seenIds.add(id);
  }
}

const syncRecordSchema = z
  .object({
    // PostgreSQL returns a uuid in lower case, which would alter the associated data of any other.
    id: z
      .guid()
      .refine(id => id === id.toLowerCase(), 'expected lower case')
      .describe('A lower-case UUID.'),
    updatedAt: z.iso.datetime({precision: 3}).describe('UTC with milliseconds.'),
    state: z.enum(RECORD_STATES).meta({id: 'RecordState'}),
    ciphertext: z
      .base64()
      .min(1)
      .superRefine(checkCiphertextSize)
      .describe(`IV, AES-256-GCM output and tag; at most ${MAX_CIPHERTEXT_BYTES} bytes decoded.`),
  })
  .meta({id: 'SyncRecord'});

const sinceSchema = z.iso
  .datetime({offset: true})
  .describe('The cursor of the last page received. Omit it to start from the first record.')
  .transform(parseCursor)
  .optional();

const pushRecordsRequestSchema = z
  .object({
    since: sinceSchema,
    records: z.preprocess(
      checkBatchLength,
      z
        .array(syncRecordSchema)
        .superRefine(checkUniqueIds)
        .meta({maxItems: MAX_BATCH_RECORD_COUNT}),
    ),
  })
  .meta({id: 'PushRecordsRequest'});

const syncPageSchema = z
  .object({
    records: z.array(syncRecordSchema).max(MAX_PAGE_RECORD_COUNT),
    cursor: z.string().describe('An opaque value to send as `since` in the next request.'),
    hasMore: z.boolean(),
    isResetRequired: z
      .boolean()
      .describe('The database was restored from an older dump; the device must resync in full.'),
  })
  .meta({id: 'SyncPage'});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

export class PullRecordsQueryDto extends createZodDto(z.object({since: sinceSchema})) {}

export class PushRecordsRequestDto extends createZodDto(pushRecordsRequestSchema) {}

export class SyncPageDto extends createZodDto(syncPageSchema) {}
