import type {ExecutionContext} from '@nestjs/common';
import {minutes, type ThrottlerModuleOptions} from '@nestjs/throttler';
import type {DeviceRequest} from '../auth/authenticated-device';
import type {Environment} from '../config/environment.config';

export function createRateLimitOptions(environment: Environment): ThrottlerModuleOptions {
  // Registration is the only rate-limited route without a device.
  const getLimit = (context: ExecutionContext): number =>
    context.switchToHttp().getRequest<DeviceRequest>().device
      ? environment.DEVICE_REQUESTS_PER_MINUTE
      : environment.REGISTRATIONS_PER_MINUTE;

  return [{ttl: minutes(1), limit: getLimit}];
}
