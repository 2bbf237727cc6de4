export const CREATE_HISTORY_INDEXES = [
  // The trailing columns let a search or a type filter reject a row without reading the table.
  // It omits the tiebreaker `id`, which would add half to the pages that a search decrypts.
  `CREATE INDEX transactions_by_occurred_at
    ON transactions (occurred_at, type, currency_code, total_minor, search_text)`,

  `CREATE INDEX transactions_by_source_occurred_at
    ON transactions (source_container_id, occurred_at, id) WHERE source_container_id IS NOT NULL`,
  `CREATE INDEX transactions_by_target_occurred_at
    ON transactions (target_container_id, occurred_at, id) WHERE target_container_id IS NOT NULL`,
];
