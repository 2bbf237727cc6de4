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

async function fetchJson<Result>(url: string, token?: string, body?: object): Promise<Result> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new ResponseStatusError(response.status, await response.text());
  }
  return (await response.json()) as Result;
}

/** A device that keeps its cursor between requests, as the app does. */
export class SyncClient {
  cursor?: string;

  private constructor(
    private readonly serverUrl: string,
    readonly token: string,
  ) {}

  static async registerDevice(serverUrl: string, authKey: string): Promise<SyncClient> {
    const body = {authKey, shouldCreateAccount: true};
    const {token} = await fetchJson<RegisterDeviceResponseDto>(
      `${serverUrl}/devices`,
      undefined,
      body,
    );
    return new SyncClient(serverUrl, token);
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
    const page = await fetchJson<SyncPageDto>(this.serverUrl + path, this.token, body);
    this.cursor = page.isResetRequired ? undefined : page.cursor;
    return page;
  }
}
