/** The preview control that keeps a query in each state, and the `isBusy` option of its capture. */
export const QUERY_STATES = [
  {state: 'loading', controlName: 'suspendStatements', isBusy: true},
  {state: 'error', controlName: 'failStatements', isBusy: false},
];

/** SQLite's message for SQLITE_FULL. */
export const DISK_FULL_MESSAGE = 'database or disk is full';
