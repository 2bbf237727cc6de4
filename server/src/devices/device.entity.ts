import {Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {AccountEntity} from '../accounts/account.entity';
import {bigintTransformer} from '../database/bigint.transformer';

@Entity('devices')
@Unique('devices_token_hash_key', ['tokenHash'])
export class DeviceEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'account_id'})
  @ForeignKey(() => AccountEntity, {name: 'devices_account_id_fkey', onDelete: 'CASCADE'})
  @Index('devices_account_id_idx')
  accountId!: string;

  @Column('bytea', {name: 'token_hash'})
  tokenHash!: Buffer;

  /** A `since` above this value shows that the database was restored from an older dump. */
  @Column('bigint', {name: 'highest_issued_cursor', transformer: bigintTransformer})
  highestIssuedCursor!: bigint;
}
