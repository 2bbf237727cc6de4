import {Inject, Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AccountsRepository} from '../accounts/accounts.repository';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {type Environment, environmentConfig} from '../config/environment.config';
import {DevicesRepository} from '../devices/devices.repository';
import {AccountQuotaExceededError, InvalidTokenError} from '../errors/api.errors';
import {formatCursor, getNextCursor} from './cursor';
import {planMerge} from './merge';
import {type RecordPage, RecordsRepository} from './records.repository';
import {MAX_PAGE_RECORD_COUNT} from './sync.constants';
import type {SyncPageDto, SyncRecord} from './sync.dto';

/** `records` are all of the account's records after `previousCursor`, up to `latestCursor`. */
interface MergeResult {
  records: SyncRecord[];
  previousCursor: bigint;
  latestCursor: bigint;
}

function createEmptyMergeResult(latestCursor: bigint): MergeResult {
  return {records: [], previousCursor: latestCursor, latestCursor};
}

@Injectable()
export class SyncService {
  constructor(
    @Inject(environmentConfig.KEY) private readonly environment: Environment,
    private readonly dataSource: DataSource,
    private readonly accountsRepository: AccountsRepository,
    private readonly devicesRepository: DevicesRepository,
    private readonly recordsRepository: RecordsRepository,
  ) {}

  /** Merges `pushedRecords`, then returns the page of records stored after `since`. */
  async syncRecords(
    device: AuthenticatedDevice,
    since = 0n,
    pushedRecords: SyncRecord[] = [],
  ): Promise<SyncPageDto> {
    if (since > device.highestIssuedCursor) {
      const cursor = formatCursor(device.accountLatestCursor);
      return {records: [], cursor, hasMore: false, isResetRequired: true};
    }

    const mergeResult =
      pushedRecords.length === 0
        ? createEmptyMergeResult(device.accountLatestCursor)
        : await this.dataSource.transaction(transaction =>
            this.mergeRecords(transaction, device.accountId, pushedRecords),
          );
    const page = await this.getPage(device.accountId, since, mergeResult);

    if (page.cursor > device.highestIssuedCursor) {
      await this.devicesRepository.advanceIssuedCursor(device.id, page.cursor);
    }
    return {...page, cursor: formatCursor(page.cursor), isResetRequired: false};
  }

  private async mergeRecords(
    transaction: EntityManager,
    accountId: string,
    pushedRecords: SyncRecord[],
  ): Promise<MergeResult> {
    // The row lock makes pushes commit in cursor order, so that no reader skips a slower one.
    const account = await this.accountsRepository.lockAccount(transaction, {id: accountId});
    if (!account) {
      throw new InvalidTokenError();
    }

    const storedVersions = await this.recordsRepository.findVersionsById(
      transaction,
      accountId,
      pushedRecords.map(record => record.id),
    );
    const {newerRecords, addedByteCount} = planMerge(pushedRecords, storedVersions);
    if (newerRecords.length === 0) {
      return createEmptyMergeResult(account.latestCursor);
    }

    const storedByteCount = account.storedByteCount + BigInt(addedByteCount);
    if (addedByteCount > 0 && storedByteCount > this.environment.ACCOUNT_QUOTA_BYTES) {
      throw new AccountQuotaExceededError(storedByteCount, this.environment.ACCOUNT_QUOTA_BYTES);
    }

    const firstCursor = getNextCursor(account.latestCursor, new Date());
    const latestCursor = firstCursor + BigInt(newerRecords.length - 1);
    await this.recordsRepository.upsertRecords(transaction, accountId, newerRecords, firstCursor);
    await this.accountsRepository.updateAccount(transaction, accountId, {
      latestCursor,
      storedByteCount,
    });
    return {records: newerRecords, previousCursor: account.latestCursor, latestCursor};
  }

  private async getPage(
    accountId: string,
    since: bigint,
    mergeResult: MergeResult,
  ): Promise<RecordPage> {
    // An up-to-date device lacks only what this request stored, so its page needs no query.
    if (since === mergeResult.previousCursor) {
      return {records: mergeResult.records, cursor: mergeResult.latestCursor, hasMore: false};
    }
    const page = await this.recordsRepository.findPage(accountId, since, MAX_PAGE_RECORD_COUNT);
    if (!page) {
      throw new InvalidTokenError();
    }
    return page;
  }
}
