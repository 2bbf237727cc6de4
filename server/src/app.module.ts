import {Module} from '@nestjs/common';
import {ConfigModule} from '@nestjs/config';
import {APP_FILTER, APP_GUARD, APP_PIPE} from '@nestjs/core';
import {ThrottlerModule} from '@nestjs/throttler';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ZodValidationPipe} from 'nestjs-zod';
import {AccountsModule} from './accounts/accounts.module';
import {TokenGuard} from './auth/token.guard';
import {environmentConfig} from './config/environment.config';
import {createDatabaseOptions} from './database/database.options';
import {DevicesModule} from './devices/devices.module';
import {ApiExceptionFilter} from './errors/api-exception.filter';
import {HealthModule} from './health/health.module';
import {RateLimitGuard} from './rate-limit/rate-limit.guard';
import {createRateLimitOptions} from './rate-limit/rate-limit.options';
import {SyncModule} from './sync/sync.module';

const inject = [environmentConfig.KEY];

@Module({
  imports: [
    ConfigModule.forRoot({isGlobal: true, load: [environmentConfig]}),
    TypeOrmModule.forRootAsync({inject, useFactory: createDatabaseOptions}),
    ThrottlerModule.forRootAsync({inject, useFactory: createRateLimitOptions}),
    AccountsModule,
    DevicesModule,
    SyncModule,
    HealthModule,
  ],
  providers: [
    // Guards run in this order: RateLimitGuard reads the device that TokenGuard authenticates.
    {provide: APP_GUARD, useClass: TokenGuard},
    {provide: APP_GUARD, useClass: RateLimitGuard},
    {provide: APP_PIPE, useClass: ZodValidationPipe},
    {provide: APP_FILTER, useClass: ApiExceptionFilter},
  ],
})
export class AppModule {}
