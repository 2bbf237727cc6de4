import {Controller, Get} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';
import {HealthCheckService, TypeOrmHealthIndicator} from '@nestjs/terminus';
import {SkipThrottle} from '@nestjs/throttler';
import {Public} from '../auth/public.decorator';
import {ApiErrorResponses} from '../errors/api-error-responses.decorator';
import {HealthResponseDto} from './health.dto';

const PING_TIMEOUT_MS = 3000;

@Controller('health')
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
  ) {}

  @Get()
  @Public()
  @SkipThrottle()
  @ApiOkResponse({type: HealthResponseDto, description: 'The database answers.'})
  @ApiErrorResponses('databaseUnavailable')
  async checkHealth(): Promise<HealthResponseDto> {
    await this.healthCheckService.check([
      () => this.databaseIndicator.pingCheck('database', {timeout: PING_TIMEOUT_MS}),
    ]);
    return {status: 'ok'};
  }
}
