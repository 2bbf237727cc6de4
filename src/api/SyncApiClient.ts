import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';

import {getErrorMessage} from '@domain/AppError';
import {
  assertNotCancelled,
  OfflineError,
  RequestTimeoutError,
  ServerUnreachableError,
} from '@domain/sync/errors';
import type {PlatformServices} from '@platform/PlatformServices';

import {assertSuccessStatus, parseRegistration, parseSyncPage} from './responses';
import type {components} from './schema.generated';

type Schemas = components['schemas'];

export type SyncRecord = Schemas['SyncRecord'];
export type SyncPage = Schemas['SyncPage'];

const REQUEST_TIMEOUT_MS = 15_000;

/** Every call rejects with an `AppError` that names the cause. */
export class SyncApiClient {
  constructor(
    private readonly platform: Pick<PlatformServices, 'connectivity' | 'httpAdapter'>,
    private readonly endpoint: {serverUrl: string; token?: string},
    private readonly signal?: AbortSignal,
  ) {}

  /** Resolves with the token of the new device. */
  async registerDevice(data: Schemas['RegisterDeviceRequest']): Promise<string> {
    return parseRegistration(await this.sendRequest({method: 'POST', url: '/devices', data})).token;
  }

  async pullRecords(cursor: string | null): Promise<SyncPage> {
    const params = {since: cursor ?? undefined};
    return parseSyncPage(await this.sendRequest({method: 'GET', url: '/sync', params}));
  }

  async pushRecords(cursor: string | null, records: SyncRecord[]): Promise<SyncPage> {
    const data: Schemas['PushRecordsRequest'] = {since: cursor ?? undefined, records};
    return parseSyncPage(await this.sendRequest({method: 'POST', url: '/sync', data}));
  }

  async revokeToken(): Promise<void> {
    await this.sendRequest({method: 'DELETE', url: '/devices/current'});
  }

  async deleteAccount(): Promise<void> {
    await this.sendRequest({method: 'DELETE', url: '/account'});
  }

  private async sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const {serverUrl, token} = this.endpoint;
    await this.assertConnected();
    assertNotCancelled(this.signal);
    const response = await this.sendWithTimeout({
      ...config,
      adapter: this.platform.httpAdapter,
      baseURL: serverUrl,
      headers: token === undefined ? {} : {Authorization: `Bearer ${token}`},
      validateStatus: null,
    });
    assertSuccessStatus(response, {hasToken: token !== undefined});
    return response.data;
  }

  /**
   * Android reports axios's own timeout as a network error, so a timer aborts the request. Progress
   * restarts the timer, because a full page can take longer than that on a slow connection.
   */
  private async sendWithTimeout(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    }

    this.signal?.addEventListener('abort', abortRequest);
    try {
      return await axios.request({
        ...config,
        signal: abortController.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress: restartTimer,
      });
    } catch (error) {
      assertNotCancelled(this.signal);
      await this.assertConnected();
      throw axios.isCancel(error)
        ? new RequestTimeoutError(REQUEST_TIMEOUT_MS)
        : new ServerUnreachableError(getErrorMessage(error));
    } finally {
      clearTimeout(timer);
      this.signal?.removeEventListener('abort', abortRequest);
    }
  }

  private async assertConnected(): Promise<void> {
    if (!(await this.platform.connectivity.isConnected())) {
      throw new OfflineError();
    }
  }
}
