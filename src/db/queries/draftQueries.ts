import type {Draft} from '@domain/count/draft';
import type {SqlExecutor} from '@platform/DatabaseDriver';

import {insertRows} from '../insertRows';

/** Newest first. A draft is obsolete once its container is gone or its transaction is saved. */
export async function selectDrafts(
  executor: SqlExecutor,
): Promise<{draft: Draft; isObsolete: boolean}[]> {
  const rows = await executor.execute<{draftJson: string; isObsolete: number}>(
    `SELECT draft_json AS draftJson,
       container_id NOT IN (SELECT id FROM containers WHERE deleted_at IS NULL)
         OR EXISTS (SELECT 1 FROM transactions WHERE transactions.id = drafts.id) AS isObsolete
     FROM drafts ORDER BY id DESC`,
  );
  return rows.map(row => ({draft: JSON.parse(row.draftJson), isObsolete: row.isObsolete === 1}));
}

export function upsertDrafts(executor: SqlExecutor, drafts: Draft[]): Promise<void> {
  return insertRows(
    executor,
    values => `INSERT OR REPLACE INTO drafts (id, container_id, draft_json) VALUES ${values}`,
    drafts.map(draft => [draft.id, draft.containerId, JSON.stringify(draft)]),
  );
}

export async function deleteDraft(executor: SqlExecutor, draftId: string): Promise<void> {
  await executor.execute('DELETE FROM drafts WHERE id = ?', [draftId]);
}
