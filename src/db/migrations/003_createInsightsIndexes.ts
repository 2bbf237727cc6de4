export const CREATE_INSIGHTS_INDEXES = [
  // Covers every column of FLOW_EXPRESSION, so that summing a time range reads no table page.
  `CREATE INDEX transaction_flows ON transactions
    (currency_code, occurred_at, undone, total_minor, source_container_id, target_container_id)`,
];
