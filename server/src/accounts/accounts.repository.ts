import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AccountEntity} from './account.entity';

@Injectable()
export class AccountsRepository {
  constructor(private readonly dataSource: DataSource) {}

  async insertAccountIfMissing(transaction: EntityManager, authKeyHash: Buffer): Promise<void> {
    await transaction
      .createQueryBuilder()
      .insert()
      .into(AccountEntity)
      .values({authKeyHash})
      .orIgnore()
      .execute();
  }

  /** Reads an account and holds its row lock until `transaction` ends. */
  lockAccount(
    transaction: EntityManager,
    where: {id: string} | {authKeyHash: Buffer},
  ): Promise<AccountEntity | null> {
    return transaction.findOne(AccountEntity, {where, lock: {mode: 'pessimistic_write'}});
  }

  async updateAccount(
    transaction: EntityManager,
    accountId: string,
    changes: Pick<AccountEntity, 'latestCursor' | 'storedByteCount'>,
  ): Promise<void> {
    await transaction.update(AccountEntity, accountId, changes);
  }

  /** The foreign keys cascade to the account's devices and records. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.dataSource.manager.delete(AccountEntity, accountId);
  }
}
