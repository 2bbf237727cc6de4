import {type IncomingMessage, request} from 'node:http';
import type {RegisterDeviceResponseDto} from '../../src/devices/devices.dto';
import type {SyncPageDto, SyncRecord} from '../../src/sync/sync.dto';

const REQUEST_TIMEOUT_MS = 15_000;

export class ResponseStatusError extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`status ${status}: ${body}`);
  }
}

/** A device that keeps its cursor between requests, as the app does. */
export class SyncClient {
  token = '';
  /** The total time from sending a request to its last response byte; excludes JSON conversion. */
  totalResponseTimeMs = 0;
  private cursor?: string;

  private constructor(private readonly serverUrl: string) {}

  static async registerDevice(serverUrl: string, authKey: string): Promise<SyncClient> {
    const client = new SyncClient(serverUrl);
    const body = {authKey, shouldCreateAccount: true};
    client.token = (await client.fetchJson<RegisterDeviceResponseDto>('/devices', body)).token;
    return client;
  }

  pushRecords(records: SyncRecord[]): Promise<SyncPageDto> {
    return this.fetchPage('/sync', {since: this.cursor, records});
  }

  /** Pulls pages from the cursor until `hasMore` is false. */
  async pullRecords(): Promise<SyncRecord[]> {
    const records: SyncRecord[] = [];
    let page: SyncPageDto;
    do {
      page = await this.fetchPage(this.cursor ? `/sync?since=${this.cursor}` : '/sync');
      records.push(...page.records);
    } while (page.hasMore);
    return records;
  }

  private async fetchPage(path: string, body?: object): Promise<SyncPageDto> {
    const page = await this.fetchJson<SyncPageDto>(path, body);
    this.cursor = page.isResetRequired ? undefined : page.cursor;
    return page;
  }

  private async fetchJson<Result>(path: string, body?: object): Promise<Result> {
    const requestBytes = body && Buffer.from(JSON.stringify(body));
    const startTime = performance.now();
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const options = {
        method: body ? 'POST' : 'GET',
        headers: {'Content-Type': 'application/json', Authorization: `Bearer ${this.token}`},
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      };
      request(this.serverUrl + path, options, resolve)
        .on('error', reject)
        .end(requestBytes);
    });
    const chunks = (await response.toArray()) as Buffer[];
    this.totalResponseTimeMs += performance.now() - startTime;

    const responseText = Buffer.concat(chunks).toString();
    if (response.statusCode && response.statusCode >= 400) {
      throw new ResponseStatusError(response.statusCode, responseText);
    }
    return JSON.parse(responseText) as Result;
  }
}
