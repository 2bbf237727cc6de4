import {Body, Controller, Get, HttpCode, HttpStatus, Post, Query} from '@nestjs/common';
import {ApiBearerAuth, ApiOkResponse} from '@nestjs/swagger';
import type {AuthenticatedDevice} from '../auth/authenticated-device';
import {CurrentDevice} from '../auth/current-device.decorator';
import {ApiErrorResponses} from '../errors/api-error-responses.decorator';
import {PullRecordsQueryDto, PushRecordsRequestDto, SyncPageDto} from './sync.dto';
import {SyncService} from './sync.service';

@Controller('sync')
@ApiBearerAuth()
export class SyncController {
  constructor(private readonly syncService: SyncService) {}

  @Get()
  @ApiOkResponse({type: SyncPageDto, description: 'The records stored after `since`.'})
  @ApiErrorResponses('invalidRequest', 'invalidToken', 'rateLimitExceeded', 'internalError')
  pullRecords(
    @CurrentDevice() device: AuthenticatedDevice,
    @Query() query: PullRecordsQueryDto,
  ): Promise<SyncPageDto> {
    return this.syncService.syncRecords(device, query.since);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({type: SyncPageDto, description: 'The records stored after `since`, once merged.'})
  @ApiErrorResponses(
    'invalidRequest',
    'tooManyRecords',
    'duplicateRecordId',
    'invalidToken',
    'requestTooLarge',
    'recordTooLarge',
    'accountQuotaExceeded',
    'rateLimitExceeded',
    'internalError',
  )
  pushRecords(
    @CurrentDevice() device: AuthenticatedDevice,
    @Body() body: PushRecordsRequestDto,
  ): Promise<SyncPageDto> {
    return this.syncService.syncRecords(device, body.since, body.records);
  }
}
