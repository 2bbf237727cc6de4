import {applyDecorators} from '@nestjs/common';
import {ApiResponse} from '@nestjs/swagger';
import {type ErrorCode, STATUS_BY_ERROR_CODE} from './error-code';
import {ErrorResponseDto} from './error-response.dto';

/** Documents the error codes of a route, with one OpenAPI response per HTTP status. */
export function ApiErrorResponses(...codes: ErrorCode[]): MethodDecorator {
  const statuses = new Set(codes.map(code => STATUS_BY_ERROR_CODE[code]));
  const decorators = [...statuses].map(status =>
    ApiResponse({
      status,
      type: ErrorResponseDto,
      description: codes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', '),
    }),
  );
  return applyDecorators(...decorators);
}
