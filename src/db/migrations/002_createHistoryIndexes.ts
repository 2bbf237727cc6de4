// The columns after `occurred_at` let a search or a type filter reject a row without reading the
// table. The tiebreaker `id` is omitted: it would add half to the pages that a search decrypts.
const HISTORY_COLUMNS = 'occurred_at, type, currency_code, total_minor, search_text';

export const CREATE_HISTORY_INDEXES = [
  `CREATE INDEX transactions_by_occurred_at ON transactions (${HISTORY_COLUMNS})`,
  `CREATE INDEX transactions_by_source_occurred_at
    ON transactions (source_container_id, ${HISTORY_COLUMNS})
    WHERE source_container_id IS NOT NULL`,
  `CREATE INDEX transactions_by_target_occurred_at
    ON transactions (target_container_id, ${HISTORY_COLUMNS})
    WHERE target_container_id IS NOT NULL`,
];
