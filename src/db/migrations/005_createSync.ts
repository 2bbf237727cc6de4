export const CREATE_SYNC = [
  `CREATE TABLE sync_state (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  // Pulled records that are not merged yet. `plaintext` is null when decryption failed.
  `CREATE TABLE staged_records (
    sequence INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL UNIQUE,
    is_transaction INTEGER NOT NULL
      AS (IIF(json_valid(plaintext), plaintext ->> 'type' IS 'transaction', 0)) STORED,
    plaintext TEXT
  ) STRICT`,

  'CREATE INDEX staged_records_by_type ON staged_records (is_transaction)',

  `CREATE TABLE deletion_notices (
    container_id TEXT PRIMARY KEY,
    container_name TEXT NOT NULL,
    totals_json TEXT NOT NULL
  ) STRICT`,
];
