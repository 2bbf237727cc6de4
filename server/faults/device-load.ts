import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import type {SyncRecord} from '../src/sync/sync.dto';
import {buildAuthKey, buildRecords} from '../test/support/builders';
import {ResponseStatusError, SyncClient} from '../test/support/sync-client';

const DEVICES_PER_ACCOUNT = 2;
const MAX_BATCH_SIZE = 5;
const RECORD_BYTES = 1200;
const MAX_PUSH_INTERVAL_MS = 1500;

interface Account {
  authKey: string;
  acknowledgedRecords: SyncRecord[];
}

/** Devices that push continuously and repeat each batch until the server acknowledges it. */
export class DeviceLoad {
  acknowledgedRecordCount = 0;
  retriedRequestCount = 0;
  /** Responses that an outage must never cause: a 4xx status or `isResetRequired`. */
  unexpectedResponseCount = 0;

  private isStopped = false;
  private readonly accounts: Account[] = [];
  private readonly deviceLoops: Promise<void>[] = [];

  constructor(private readonly serverUrl: string) {}

  async start(deviceCount: number): Promise<void> {
    const devices: {client: SyncClient; account: Account}[] = [];
    while (devices.length < deviceCount) {
      const account = {authKey: buildAuthKey(), acknowledgedRecords: []};
      this.accounts.push(account);
      for (let index = 0; index < DEVICES_PER_ACCOUNT; index++) {
        const client = await SyncClient.registerDevice(this.serverUrl, account.authKey);
        devices.push({client, account});
      }
    }
    this.deviceLoops.push(...devices.map(({client, account}) => this.runDevice(client, account)));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all(this.deviceLoops);
  }

  /** Counts the acknowledged records that a newly registered device does not receive intact. */
  async countLostRecords(): Promise<number> {
    let lostCount = 0;
    for (const {authKey, acknowledgedRecords} of this.accounts) {
      const reader = await SyncClient.registerDevice(this.serverUrl, authKey);
      const storedRecords = new Map(
        (await reader.pullRecords()).map(record => [record.id, record]),
      );
      lostCount += acknowledgedRecords.filter(
        record => !isDeepStrictEqual(record, storedRecords.get(record.id)),
      ).length;
    }
    return lostCount;
  }

  private async runDevice(client: SyncClient, account: Account): Promise<void> {
    let batch: SyncRecord[] | undefined;
    while (!this.isStopped) {
      batch ??= buildRecords(randomInt(1, MAX_BATCH_SIZE + 1), RECORD_BYTES);
      if (await this.tryPushBatch(client, batch)) {
        account.acknowledgedRecords.push(...batch);
        this.acknowledgedRecordCount += batch.length;
        batch = undefined;
      }
      await sleep(randomInt(MAX_PUSH_INTERVAL_MS));
    }
  }

  /** Returns whether the server acknowledged `batch`. */
  private async tryPushBatch(client: SyncClient, batch: SyncRecord[]): Promise<boolean> {
    try {
      const {isResetRequired} = await client.pushRecords(batch);
      if (isResetRequired) {
        this.unexpectedResponseCount++;
      }
      return !isResetRequired;
    } catch (error) {
      if (error instanceof ResponseStatusError && error.status < 500) {
        this.unexpectedResponseCount++;
      }
      this.retriedRequestCount++;
      return false;
    }
  }
}
