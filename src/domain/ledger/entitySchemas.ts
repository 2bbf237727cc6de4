import {z} from 'zod';

import {isCatalogCurrency} from '../money/currencyCatalog';
import {MAX_AMOUNT_MINOR} from '../money/parseMoney';
import {type Container, CONTAINER_COLORS} from './container';
import {MAX_CONTAINER_NAME_LENGTH} from './containerName';
import {
  type Denomination,
  DENOMINATION_KINDS,
  getDenominationId,
  MAX_CUSTOM_VALUE_MINOR,
} from './denomination';
import {
  getTotalMinor,
  hasRequiredLines,
  hasValidEndpoints,
  isValidTotal,
  MAX_NOTE_LENGTH,
  type Transaction,
  TRANSACTION_TYPES,
  type TransactionLine,
  type TransactionWithLines,
} from './transaction';

// These schemas validate entities that come from outside the app: backups and synced records.

export const timestampSchema = z.iso.datetime({precision: 3});

const idSchema = z.guid();
const currencyCodeSchema = z.string().refine(isCatalogCurrency);
const valueMinorSchema = z.int().positive().max(MAX_CUSTOM_VALUE_MINOR);

export const containerSchema: z.ZodType<Container> = z
  .object({
    id: idSchema,
    name: z.string().max(MAX_CONTAINER_NAME_LENGTH),
    currencyCode: currencyCodeSchema,
    sortIndex: z.int(),
    icon: z.string(),
    color: z.enum(CONTAINER_COLORS),
    goalMinor: z.int().positive().max(MAX_AMOUNT_MINOR).nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .refine(container => container.deletedAt !== null || container.name.trim() !== '');

export const denominationSchema: z.ZodType<Denomination> = z
  .object({
    id: idSchema,
    currencyCode: currencyCodeSchema,
    valueMinor: valueMinorSchema,
    kind: z.enum(DENOMINATION_KINDS),
    label: z.string(),
    isCustom: z.boolean(),
    hidden: z.boolean(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .refine(denomination => denomination.id === getDenominationId(denomination));

export const transactionSchema: z.ZodType<Transaction> = z.object({
  id: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  sourceContainerId: idSchema.nullable(),
  targetContainerId: idSchema.nullable(),
  occurredAt: timestampSchema,
  createdAt: timestampSchema,
  totalMinor: z.int(),
  currencyCode: currencyCodeSchema,
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  undone: z.boolean(),
  undoneAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const lineSchema: z.ZodType<TransactionLine> = z.object({
  id: idSchema,
  transactionId: idSchema,
  denominationId: idSchema,
  valueMinor: valueMinorSchema,
  quantity: z.int().positive(),
  direction: z.enum(['sourceToTarget', 'targetToSource']),
});

/** Whether the fields of a transaction agree with each other, its lines and their denominations. */
export function isTransactionConsistent(
  transaction: TransactionWithLines,
  denominationsById: ReadonlyMap<string, Denomination>,
): boolean {
  function isLineConsistent(line: TransactionLine): boolean {
    const denomination = denominationsById.get(line.denominationId);
    return (
      line.transactionId === transaction.id &&
      line.valueMinor === denomination?.valueMinor &&
      transaction.currencyCode === denomination.currencyCode &&
      Number.isSafeInteger(line.quantity * line.valueMinor)
    );
  }

  return (
    hasValidEndpoints(transaction) &&
    hasRequiredLines(transaction) &&
    isValidTotal(transaction.type, transaction.totalMinor) &&
    transaction.totalMinor === getTotalMinor(transaction.lines) &&
    transaction.undone === (transaction.undoneAt !== null) &&
    transaction.lines.every(isLineConsistent)
  );
}
