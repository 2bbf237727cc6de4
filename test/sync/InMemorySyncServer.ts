import {AxiosError, CanceledError} from 'axios';

const RECORD_STATES = ['active', 'undone', 'deleted'];
const MAX_BATCH_RECORD_COUNT = 500;

function createErrorResponse(status, code) {
  return {status, body: {code, message: code}};
}

function isNewerVersion(pushed, stored) {
  return pushed.state === stored.state
    ? pushed.updatedAt > stored.updatedAt
    : RECORD_STATES.indexOf(pushed.state) > RECORD_STATES.indexOf(stored.state);
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** The sync API of docs/sync-protocol.md. Pass `httpAdapter` to each device's platform. */
export class InMemorySyncServer {
  /** How long a request waits before the server handles it. */
  delayMs = 0;
  /** Fails every request with a network error. */
  isOffline = false;
  /** Answers 401 to every request that needs a token. */
  isUnauthorized = false;
  /** Answers every request with this `{status, body}`. */
  forcedResponse = null;
  /** Selects the requests that the server handles but whose response never arrives. */
  shouldLoseResponse = _request => false;
  /** Awaited after the server has handled a request, and before its response arrives. */
  onRequestHandled = async _request => {};
  pageSize = 500;

  /** Every request that reached the server, as `{route, serverUrl, token, since, body}`. */
  readonly requests = [];

  private state = {accountsByAuthKey: {}, devicesByToken: {}};
  private latestSequence = 0;

  readonly httpAdapter = async config => {
    if (this.delayMs > 0) {
      await waitForDelay(this.delayMs, config.signal);
    }
    if (this.isOffline) {
      throw new AxiosError('isOffline is true', AxiosError.ERR_NETWORK, config);
    }

    const requestBody = config.data === undefined ? undefined : JSON.parse(config.data);
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      serverUrl: config.baseURL,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      since: config.params?.since ?? requestBody?.since,
      body: requestBody,
    };
    this.requests.push(request);
    const {status, body} = this.forcedResponse ?? this.handleRequest(request);
    const data = JSON.stringify(body);
    await this.onRequestHandled(request);

    if (this.shouldLoseResponse(request)) {
      throw new AxiosError('response was lost', AxiosError.ERR_NETWORK, config);
    }
    return {status, statusText: '', headers: {}, config, data};
  };

  /** The stored records of all accounts, oldest version first. */
  getRecords() {
    return Object.values(this.state.accountsByAuthKey).flatMap(account =>
      this.getVersions(account).map(version => version.record),
    );
  }

  getTokens() {
    return Object.keys(this.state.devicesByToken);
  }

  /** Stores `record` in the only account, whatever version it holds. */
  storeRecord(record) {
    const [account] = Object.values(this.state.accountsByAuthKey);
    this.storeVersion(account, record);
  }

  createDump() {
    return JSON.stringify(this.state);
  }

  restoreDump(dump) {
    this.state = JSON.parse(dump);
  }

  private handleRequest({route, token, since, body}) {
    if (route === 'POST /devices') {
      return this.registerDevice(body);
    }
    const device = this.state.devicesByToken[token];
    if (device === undefined || this.isUnauthorized) {
      return createErrorResponse(401, 'invalidToken');
    }
    switch (route) {
      case 'GET /sync':
        return this.syncRecords(device, since, []);
      case 'POST /sync':
        return this.syncRecords(device, since, body.records);
      case 'DELETE /devices/current':
        delete this.state.devicesByToken[token];
        return {status: 204};
      case 'DELETE /account':
        return this.deleteAccount(device.authKey);
      default:
        return createErrorResponse(404, 'routeNotFound');
    }
  }

  private registerDevice({authKey, shouldCreateAccount}) {
    if (shouldCreateAccount) {
      this.state.accountsByAuthKey[authKey] ??= {latestCursor: 0, versionsById: {}};
    }
    const account = this.state.accountsByAuthKey[authKey];
    if (account === undefined) {
      return createErrorResponse(404, 'accountNotFound');
    }
    const token = `token-${++this.latestSequence}`;
    this.state.devicesByToken[token] = {authKey, highestIssuedCursor: account.latestCursor};
    return {status: 201, body: {token}};
  }

  private deleteAccount(authKey) {
    delete this.state.accountsByAuthKey[authKey];
    for (const [token, device] of Object.entries(this.state.devicesByToken)) {
      if (device.authKey === authKey) {
        delete this.state.devicesByToken[token];
      }
    }
    return {status: 204};
  }

  private syncRecords(device, since, pushedRecords) {
    if (pushedRecords.length > MAX_BATCH_RECORD_COUNT) {
      return createErrorResponse(400, 'tooManyRecords');
    }
    if (new Set(pushedRecords.map(record => record.id)).size < pushedRecords.length) {
      return createErrorResponse(400, 'duplicateRecordId');
    }

    const account = this.state.accountsByAuthKey[device.authKey];
    const sinceCursor = since === undefined ? 0 : Date.parse(since);
    if (sinceCursor > device.highestIssuedCursor) {
      const cursor = new Date(account.latestCursor);
      return {status: 200, body: {records: [], cursor, hasMore: false, isResetRequired: true}};
    }

    for (const record of pushedRecords) {
      const stored = account.versionsById[record.id];
      if (stored === undefined || isNewerVersion(record, stored.record)) {
        this.storeVersion(account, record);
      }
    }
    const versions = this.getVersions(account, sinceCursor).slice(0, this.pageSize);
    const cursor = versions.at(-1)?.cursor ?? account.latestCursor;
    device.highestIssuedCursor = Math.max(device.highestIssuedCursor, cursor);
    return {
      status: 200,
      body: {
        records: versions.map(version => version.record),
        cursor: new Date(cursor),
        hasMore: cursor < account.latestCursor,
        isResetRequired: false,
      },
    };
  }

  private storeVersion(account, record) {
    account.latestCursor = ++this.latestSequence;
    account.versionsById[record.id] = {record, cursor: account.latestCursor};
  }

  private getVersions(account, sinceCursor = 0) {
    return Object.values(account.versionsById)
      .filter(version => version.cursor > sinceCursor)
      .sort((first, second) => first.cursor - second.cursor);
  }
}
