import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {AccountEntity} from '../accounts/account.entity';
import {bigintTransformer} from '../database/bigint.transformer';
import {RECORD_STATES, type RecordState} from './record-version';

@Entity('records')
// Every row satisfies the predicate. It keeps lookups by id on the primary key: for an account
// missing from its statistics, the planner would scan the account through this smaller index.
@Index('records_account_id_cursor_idx', ['accountId', 'cursor'], {
  unique: true,
  where: 'cursor > 0',
})
export class RecordEntity {
  @PrimaryColumn('uuid', {name: 'account_id'})
  @ForeignKey(() => AccountEntity, {name: 'records_account_id_fkey', onDelete: 'CASCADE'})
  accountId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('bigint', {transformer: bigintTransformer})
  cursor!: bigint;

  @Column('enum', {enum: RECORD_STATES, enumName: 'record_state'})
  state!: RecordState;

  /** Stored as text because it is associated data of `ciphertext` and must return unchanged. */
  @Column('text', {name: 'updated_at'})
  updatedAt!: string;

  @Column('bytea')
  ciphertext!: Buffer;
}
