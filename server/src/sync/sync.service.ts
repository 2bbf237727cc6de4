import {Inject, Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';
import {AccountsRepository} from '../accounts/accounts.repository';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {type Environment, environmentConfig} from '../config/environment.config';
import {DevicesRepository} from '../devices/devices.repository';
import {AccountQuotaExceededError, InvalidTokenError} from '../errors/api.errors';
import {formatCursor, getNextCursor} from './cursor';
import {planMerge} from './merge';
import {RecordsRepository} from './records.repository';
import {MAX_PAGE_RECORD_COUNT} from './sync.constants';
import type {SyncPageDto, SyncRecord} from './sync.dto';

function createEmptyPage(cursor: bigint): SyncPageDto {
  return {records: [], cursor: formatCursor(cursor), hasMore: false, isResetRequired: false};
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
      return {...createEmptyPage(device.accountLatestCursor), isResetRequired: true};
    }
    if (pushedRecords.length > 0) {
      await this.dataSource.transaction(transaction =>
        this.mergeRecords(transaction, device.accountId, pushedRecords),
      );
    } else if (since === device.accountLatestCursor) {
      // Most requests are idle polls, which need no query beyond authentication.
      return createEmptyPage(since);
    }
    return this.issuePage(device, since);
  }

  private async mergeRecords(
    transaction: EntityManager,
    accountId: string,
    pushedRecords: SyncRecord[],
  ): Promise<void> {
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
      return;
    }

    const storedByteCount = account.storedByteCount + BigInt(addedByteCount);
    if (addedByteCount > 0 && storedByteCount > this.environment.ACCOUNT_QUOTA_BYTES) {
      throw new AccountQuotaExceededError(storedByteCount, this.environment.ACCOUNT_QUOTA_BYTES);
    }

    const firstCursor = getNextCursor(account.latestCursor, new Date());
    await this.recordsRepository.upsertRecords(transaction, accountId, newerRecords, firstCursor);
    await this.accountsRepository.updateAccount(transaction, accountId, {
      latestCursor: firstCursor + BigInt(newerRecords.length - 1),
      storedByteCount,
    });
  }

  private async issuePage(device: AuthenticatedDevice, since: bigint): Promise<SyncPageDto> {
    const page = await this.recordsRepository.findPage(
      device.accountId,
      since,
      MAX_PAGE_RECORD_COUNT,
    );
    if (!page) {
      throw new InvalidTokenError();
    }
    if (page.cursor > device.highestIssuedCursor) {
      await this.devicesRepository.advanceIssuedCursor(device.id, page.cursor);
    }
    return {...page, cursor: formatCursor(page.cursor), isResetRequired: false};
  }
}
