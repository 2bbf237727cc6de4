import {HttpStatus} from '@nestjs/common';
import {z} from 'zod';

export const errorCodeSchema = z
  .enum([
    'invalidRequest',
    'tooManyRecords',
    'duplicateRecordId',
    'invalidToken',
    'accountNotFound',
    'routeNotFound',
    'requestTooLarge',
    'recordTooLarge',
    'accountQuotaExceeded',
    'rateLimitExceeded',
    'internalError',
    'databaseUnavailable',
  ])
  .meta({id: 'ErrorCode', description: 'The stable, machine-readable cause of an error.'});

export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, HttpStatus> = {
  invalidRequest: HttpStatus.BAD_REQUEST,
  tooManyRecords: HttpStatus.BAD_REQUEST,
  duplicateRecordId: HttpStatus.BAD_REQUEST,
  invalidToken: HttpStatus.UNAUTHORIZED,
  accountNotFound: HttpStatus.NOT_FOUND,
  routeNotFound: HttpStatus.NOT_FOUND,
  requestTooLarge: HttpStatus.PAYLOAD_TOO_LARGE,
  recordTooLarge: HttpStatus.PAYLOAD_TOO_LARGE,
  accountQuotaExceeded: HttpStatus.PAYLOAD_TOO_LARGE,
  rateLimitExceeded: HttpStatus.TOO_MANY_REQUESTS,
  internalError: HttpStatus.INTERNAL_SERVER_ERROR,
  databaseUnavailable: HttpStatus.SERVICE_UNAVAILABLE,
};
