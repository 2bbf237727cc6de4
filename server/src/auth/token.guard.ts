import {type CanActivate, type ExecutionContext, Injectable} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {DevicesService} from '../devices/devices.service';
import {InvalidTokenError} from '../errors/api.errors';
import type {DeviceRequest} from './authenticated-device';
import {IS_PUBLIC_KEY} from './public.decorator';

const BEARER_TOKEN_PATTERN = /^Bearer +(\S+)$/i;

@Injectable()
export class TokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly devicesService: DevicesService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean | undefined>(IS_PUBLIC_KEY, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<DeviceRequest>();
    const token = request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    if (!token) {
      throw new InvalidTokenError();
    }
    request.device = await this.devicesService.authenticateDevice(token);
    return true;
  }
}
