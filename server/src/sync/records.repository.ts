import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import type {RecordVersion, StoredVersion} from './record-version';
import type {SyncRecord} from './sync.dto';

interface RecordRow extends RecordVersion {
  id: string;
  cursor: string;
  ciphertext: Buffer;
}

/** The outer join yields one row with null record columns when the page is empty. */
type PageRow = {latestCursor: string} & (RecordRow | {id: null});

export interface RecordPage {
  records: SyncRecord[];
  cursor: bigint;
  hasMore: boolean;
}

function mapRecordRow({id, updatedAt, state, ciphertext}: RecordRow): SyncRecord {
  return {id, updatedAt, state, ciphertext: ciphertext.toString('base64')};
}

@Injectable()
export class RecordsRepository {
  constructor(private readonly dataSource: DataSource) {}

  /**
   * Returns null when the account does not exist. One statement reads the records and the
   * account's latest cursor, so the cursor of an empty page cannot skip a concurrent push.
   */
  async findPage(accountId: string, since: bigint, limit: number): Promise<RecordPage | null> {
    const rows = await this.dataSource.query<PageRow[]>(
      `SELECT latest_cursor AS "latestCursor", page.*
       FROM accounts
       LEFT JOIN (
         SELECT id, cursor, state, updated_at AS "updatedAt", ciphertext
         FROM records
         WHERE account_id = $1 AND cursor > $2
         ORDER BY cursor
         LIMIT $3
       ) AS page ON true
       WHERE accounts.id = $1
       ORDER BY page.cursor`,
      [accountId, since, limit],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) {
      return null;
    }
    const latestCursor = BigInt(lastRow.latestCursor);
    const cursor = lastRow.id === null ? latestCursor : BigInt(lastRow.cursor);
    const records = rows.filter(row => row.id !== null).map(mapRecordRow);
    return {records, cursor, hasMore: cursor < latestCursor};
  }

  async findVersionsById(
    transaction: EntityManager,
    accountId: string,
    recordIds: string[],
  ): Promise<Map<string, StoredVersion>> {
    // LIMIT forces one primary-key lookup per id. With `id = ANY($2)`, the planner scans the whole
    // account whenever its statistics underestimate it, as they do during a first sync.
    const versions = await transaction.query<StoredVersion[]>(
      `SELECT stored.*
       FROM unnest($2::uuid[]) AS pushed_id, LATERAL (
         SELECT id, state, updated_at AS "updatedAt", octet_length(ciphertext) AS "byteCount"
         FROM records
         WHERE account_id = $1 AND id = pushed_id
         LIMIT 1
       ) AS stored`,
      [accountId, recordIds],
    );
    return new Map(versions.map(version => [version.id, version]));
  }

  /** Assigns consecutive cursors from `firstCursor`, in the order of `records`. */
  async upsertRecords(
    transaction: EntityManager,
    accountId: string,
    records: SyncRecord[],
    firstCursor: bigint,
  ): Promise<void> {
    // The driver sends a Buffer parameter as binary but an array parameter as text, which takes
    // PostgreSQL as long to parse as the insert itself.
    const ciphertextPlaceholders = records.map((_record, index) => `$${index + 6}`).join(', ');
    await transaction.query(
      `INSERT INTO records (account_id, id, cursor, state, updated_at, ciphertext)
       SELECT $1, id, $2 + ordinality - 1, state, updated_at, ciphertext
       FROM unnest(
         $3::uuid[], $4::record_state[], $5::text[], ARRAY[${ciphertextPlaceholders}]::bytea[]
       ) WITH ORDINALITY AS batch (id, state, updated_at, ciphertext, ordinality)
       ON CONFLICT (account_id, id) DO UPDATE SET
         cursor = excluded.cursor,
         state = excluded.state,
         updated_at = excluded.updated_at,
         ciphertext = excluded.ciphertext`,
      [
        accountId,
        firstCursor,
        records.map(record => record.id),
        records.map(record => record.state),
        records.map(record => record.updatedAt),
        ...records.map(record => Buffer.from(record.ciphertext, 'base64')),
      ],
    );
  }
}
