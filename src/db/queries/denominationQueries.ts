import type {Denomination} from '@domain/ledger/denomination';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {insertRows, type UpsertOptions} from '../insertRows';

export type DenominationRow = Omit<Denomination, 'isCustom' | 'hidden'> & {
  isCustom: number;
  hidden: number;
};

export const DENOMINATION_COLUMNS = `id, currency_code AS currencyCode, value_minor AS valueMinor,
  kind, label, is_custom AS isCustom, hidden, updated_at AS updatedAt, deleted_at AS deletedAt`;

export function toDenomination(row: DenominationRow): Denomination {
  return {...row, isCustom: row.isCustom === 1, hidden: row.hidden === 1};
}

/** Includes removed denominations. */
export async function selectAllDenominations(executor: SqlExecutor): Promise<Denomination[]> {
  const rows = await executor.execute<DenominationRow>(
    `SELECT ${DENOMINATION_COLUMNS} FROM denominations ORDER BY id`,
  );
  return rows.map(toDenomination);
}

/** Includes removed denominations. */
export async function selectDenominations(
  executor: SqlExecutor,
  currencyCode: string,
): Promise<Denomination[]> {
  const rows = await executor.execute<DenominationRow>(
    `SELECT ${DENOMINATION_COLUMNS} FROM denominations WHERE currency_code = ?`,
    [currencyCode],
  );
  return rows.map(toDenomination);
}

/** The ids of the currency's custom denominations that at least one line uses. */
export async function selectUsedCustomDenominationIds(
  executor: SqlExecutor,
  currencyCode: string,
): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    `SELECT id FROM denominations
     WHERE currency_code = ? AND is_custom = 1
       AND EXISTS (SELECT 1 FROM transaction_lines WHERE denomination_id = denominations.id)`,
    [currencyCode],
  );
  return rows.map(row => row.id);
}

export function upsertDenominations(
  executor: SqlExecutor,
  denominations: Denomination[],
  {isPending = true}: UpsertOptions = {},
): Promise<void> {
  return insertRows(
    executor,
    values => `
      INSERT INTO denominations (id, currency_code, value_minor, kind, label, is_custom, hidden,
        updated_at, deleted_at, is_pending)
      VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET label = excluded.label, is_custom = excluded.is_custom,
        hidden = excluded.hidden, updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at, is_pending = excluded.is_pending`,
    denominations.map(denomination => [
      denomination.id,
      denomination.currencyCode,
      denomination.valueMinor,
      denomination.kind,
      denomination.label,
      Number(denomination.isCustom),
      Number(denomination.hidden),
      denomination.updatedAt,
      denomination.deletedAt,
      Number(isPending),
    ]),
  );
}
