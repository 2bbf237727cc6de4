/** Numbers must be safe integers. */
export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional parameters and resolves with its rows, if any. */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface DatabaseConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseDriver {
  hasDatabase(fileName: string): Promise<boolean>;
  /** Creates the file when it is missing. Rejects when `keyHex` (64 digits) cannot decrypt it. */
  openDatabase(fileName: string, keyHex: string): Promise<DatabaseConnection>;
  /** Deletes a closed database and its journal files. A missing file is not an error. */
  deleteDatabase(fileName: string): Promise<void>;
  /** Renames a closed database. No database named `targetFileName` may exist. */
  renameDatabase(sourceFileName: string, targetFileName: string): Promise<void>;
}
