import {format} from 'date-fns/format';

import {type Container, isContainerLive} from '../ledger/container';
import type {Denomination} from '../ledger/denomination';
import type {Transaction, TransactionWithLines} from '../ledger/transaction';
import type {Timestamp} from '../timestamps';

export const BACKUP_FORMAT = 'cashfold-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_SIZE_BYTES = 200_000_000;

export interface EncryptedPayload {
  salt: Uint8Array;
  iv: Uint8Array;
  /** Ends with the authentication tag. */
  ciphertext: Uint8Array;
}

/** A file whose envelope and checksum are valid. */
export interface PickedBackup {
  fileName: string;
  encryptedPayload: EncryptedPayload;
}

/** The decrypted and validated records of a backup. */
export interface BackupContents {
  exportedAt: Timestamp;
  containers: Container[];
  denominations: Denomination[];
  transactions: TransactionWithLines[];
}

export interface RecordCounts {
  /** Excludes deleted containers. */
  containerCount: number;
  transactionCount: number;
}

export interface BackupSummary extends RecordCounts {
  exportedAt: Timestamp;
  customDenominationCount: number;
}

export interface ExportedBackup {
  fileName: string;
  bytes: Uint8Array;
  summary: BackupSummary;
}

/** The records that an import would replace. */
export type ImportTarget =
  {kind: 'empty' | 'synced' | 'unreadable'} | ({kind: 'local'} & RecordCounts);

/** The date is that of the device's time zone. */
export function getBackupFileName(exportedAt: Timestamp): string {
  return `cashfold-backup-${format(exportedAt, 'yyyy-MM-dd')}.json`;
}

export function summarizeBackup({
  exportedAt,
  containers,
  denominations,
  transactions,
}: Omit<BackupContents, 'transactions'> & {transactions: Transaction[]}): BackupSummary {
  return {
    exportedAt,
    containerCount: containers.filter(isContainerLive).length,
    transactionCount: transactions.length,
    customDenominationCount: denominations.filter(
      ({isCustom, deletedAt}) => isCustom && deletedAt === null,
    ).length,
  };
}
