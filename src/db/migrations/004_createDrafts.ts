/** Drafts belong to one device. `id` is that of the transaction that saving the draft creates. */
export const CREATE_DRAFTS = [
  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    container_id TEXT NOT NULL,
    draft_json TEXT NOT NULL
  ) STRICT`,
];
