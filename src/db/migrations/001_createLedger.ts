/** `is_pending` marks a record whose local version the sync server has not acknowledged. */
export const CREATE_LEDGER = [
  `CREATE TABLE containers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    currency_code TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    goal_minor INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    is_pending INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE denominations (
    id TEXT PRIMARY KEY,
    currency_code TEXT NOT NULL,
    value_minor INTEGER NOT NULL CHECK (value_minor > 0),
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    is_custom INTEGER NOT NULL,
    hidden INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    is_pending INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    source_container_id TEXT REFERENCES containers,
    target_container_id TEXT REFERENCES containers,
    occurred_at TEXT NOT NULL,
    created_at TEXT NOT NULL,
    total_minor INTEGER NOT NULL,
    currency_code TEXT NOT NULL,
    note TEXT,
    search_text TEXT,
    undone INTEGER NOT NULL,
    undone_at TEXT,
    updated_at TEXT NOT NULL,
    is_pending INTEGER NOT NULL
  ) STRICT`,

  `CREATE INDEX transactions_by_source_created_at
    ON transactions (source_container_id, created_at, id) WHERE source_container_id IS NOT NULL`,
  `CREATE INDEX transactions_by_target_created_at
    ON transactions (target_container_id, created_at, id) WHERE target_container_id IS NOT NULL`,
  `CREATE INDEX active_recounts
    ON transactions (target_container_id, currency_code, created_at, id)
    WHERE type = 'recount' AND undone = 0`,
  'CREATE INDEX pending_transactions_by_updated_at ON transactions (updated_at) WHERE is_pending = 1',

  `CREATE TABLE transaction_lines (
    transaction_id TEXT NOT NULL REFERENCES transactions ON DELETE CASCADE,
    line_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    denomination_id TEXT NOT NULL REFERENCES denominations,
    value_minor INTEGER NOT NULL,
    quantity INTEGER NOT NULL CHECK (quantity > 0),
    direction TEXT NOT NULL,
    PRIMARY KEY (transaction_id, line_index)
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX transaction_lines_by_denomination ON transaction_lines (denomination_id)',

  `CREATE TABLE holdings (
    container_id TEXT NOT NULL REFERENCES containers,
    denomination_id TEXT NOT NULL REFERENCES denominations,
    signed_count INTEGER NOT NULL,
    PRIMARY KEY (container_id, denomination_id)
  ) STRICT, WITHOUT ROWID`,

  // One row per transaction and container. `sign` is that of its sourceToTarget lines.
  `CREATE VIEW container_transactions AS
    SELECT source_container_id AS container_id, -1 AS sign, *
    FROM transactions WHERE source_container_id IS NOT NULL
    UNION ALL
    SELECT target_container_id AS container_id, 1 AS sign, *
    FROM transactions WHERE target_container_id IS NOT NULL`,

  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
