import {type ExecutionContext, Injectable} from '@nestjs/common';
import {ThrottlerGuard, type ThrottlerLimitDetail} from '@nestjs/throttler';
import type {DeviceRequest} from '../auth/authenticated-device';
import {RateLimitExceededError} from '../errors/api.errors';

/** Counts requests per device, or per client address on a route that takes no token. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: DeviceRequest): Promise<string> {
    return request.device?.id ?? super.getTracker(request);
  }

  /** Omits the route from the key, so that one limit covers all requests of a device. */
  protected override generateKey(_context: ExecutionContext, tracker: string): string {
    return tracker;
  }

  protected override throwThrottlingException(
    _context: ExecutionContext,
    {limit}: ThrottlerLimitDetail,
  ): never {
    throw new RateLimitExceededError(limit);
  }
}
