import type {Request} from 'express';

/** A device and its account, as read when the request was authenticated. */
export interface AuthenticatedDevice {
  id: string;
  accountId: string;
  highestIssuedCursor: bigint;
  accountLatestCursor: bigint;
}

export interface DeviceRequest extends Request {
  /** Set by TokenGuard on every route that is not `@Public()`. */
  device?: AuthenticatedDevice;
}
