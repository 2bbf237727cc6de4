import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSyncTables1799366400000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        auth_key_hash bytea NOT NULL UNIQUE,
        latest_cursor bigint NOT NULL DEFAULT 0,
        stored_byte_count bigint NOT NULL DEFAULT 0
      );

      CREATE TABLE devices (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        token_hash bytea NOT NULL UNIQUE,
        highest_issued_cursor bigint NOT NULL
      );
      CREATE INDEX devices_account_id_idx ON devices (account_id);

      CREATE TYPE record_state AS ENUM ('active', 'undone', 'deleted');
      CREATE TABLE records (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id uuid NOT NULL,
        cursor bigint NOT NULL,
        state record_state NOT NULL,
        updated_at text NOT NULL,
        ciphertext bytea NOT NULL,
        PRIMARY KEY (account_id, id)
      );
      CREATE UNIQUE INDEX records_account_id_cursor_idx ON records (account_id, cursor)
        WHERE cursor > 0;

      -- Ciphertext is incompressible, and EXTERNAL skips the compression attempt.
      ALTER TABLE records ALTER COLUMN ciphertext SET STORAGE EXTERNAL;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE records, devices, accounts;
      DROP TYPE record_state;
    `);
  }
}
