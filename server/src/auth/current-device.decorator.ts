import {createParamDecorator, type ExecutionContext} from '@nestjs/common';
import type {DeviceRequest} from './authenticated-device';

export const CurrentDevice = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<DeviceRequest>().device,
);
