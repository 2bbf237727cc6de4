import {Body, Controller, Delete, HttpCode, HttpStatus, Post} from '@nestjs/common';
import {ApiBearerAuth, ApiCreatedResponse, ApiNoContentResponse} from '@nestjs/swagger';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {CurrentDevice} from '../auth/current-device.decorator';
import {Public} from '../auth/public.decorator';
import {ApiErrorResponses} from '../errors/api-error-responses.decorator';
import {RegisterDeviceRequestDto, RegisterDeviceResponseDto} from './devices.dto';
import {DevicesService} from './devices.service';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devicesService: DevicesService) {}

  @Post()
  @Public()
  @ApiCreatedResponse({type: RegisterDeviceResponseDto, description: 'The device is registered.'})
  @ApiErrorResponses(
    'invalidRequest',
    'accountNotFound',
    'requestTooLarge',
    'rateLimitExceeded',
    'internalError',
  )
  registerDevice(@Body() body: RegisterDeviceRequestDto): Promise<RegisterDeviceResponseDto> {
    return this.devicesService.registerDevice(body);
  }

  @Delete('current')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  @ApiNoContentResponse({description: 'The token of this request is revoked.'})
  @ApiErrorResponses('invalidToken', 'rateLimitExceeded', 'internalError')
  revokeDevice(@CurrentDevice() device: AuthenticatedDevice): Promise<void> {
    return this.devicesService.revokeDevice(device.id);
  }
}
