import {Column, Entity, PrimaryGeneratedColumn, Unique} from 'typeorm';
import {bigintTransformer} from '../database/bigint.transformer';

@Entity('accounts')
@Unique('accounts_auth_key_hash_key', ['authKeyHash'])
export class AccountEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('bytea', {name: 'auth_key_hash'})
  authKeyHash!: Buffer;

  /** The highest cursor among the account's records, or 0 while it has none. */
  @Column('bigint', {name: 'latest_cursor', default: 0, transformer: bigintTransformer})
  latestCursor!: bigint;

  /** The total ciphertext size of the account's records, which the quota limits. */
  @Column('bigint', {name: 'stored_byte_count', default: 0, transformer: bigintTransformer})
  storedByteCount!: bigint;
}
