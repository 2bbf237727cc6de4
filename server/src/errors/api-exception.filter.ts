import {
  type ArgumentsHost,
  BadRequestException,
  Catch,
  type ExceptionFilter,
  Logger,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import type {Response} from 'express';
import {isHttpError} from 'http-errors';
import {ZodValidationException} from 'nestjs-zod';
import type {ZodError} from 'zod';
import {ApiError} from './api.errors';
import {errorCodeSchema, STATUS_BY_ERROR_CODE} from './error-code';
import type {ErrorResponseDto} from './error-response.dto';

/** Reports the first issue. A custom issue selects its error code with `params.errorCode`. */
function describeValidationError({issues: [issue]}: ZodError): ErrorResponseDto {
  const errorCode: unknown = issue?.code === 'custom' ? issue.params?.errorCode : undefined;
  return {
    code: errorCodeSchema.default('invalidRequest').parse(errorCode),
    message: `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
  };
}

function describeException(exception: unknown): ErrorResponseDto {
  if (exception instanceof ApiError) {
    return {code: exception.code, message: exception.message};
  }
  if (exception instanceof ZodValidationException) {
    return describeValidationError(exception.getZodError() as ZodError);
  }
  // The body parser throws http-errors; Nest converts only its JSON syntax errors.
  if (isHttpError(exception) && exception.type === 'entity.too.large') {
    return {code: 'requestTooLarge', message: `body exceeds ${exception.limit} bytes`};
  }
  if (exception instanceof BadRequestException || (isHttpError(exception) && exception.expose)) {
    return {code: 'invalidRequest', message: exception.message};
  }
  if (exception instanceof NotFoundException) {
    return {code: 'routeNotFound', message: exception.message};
  }
  if (exception instanceof ServiceUnavailableException) {
    return {code: 'databaseUnavailable', message: 'database health check failed'};
  }
  return {code: 'internalError', message: 'internal server error'};
}

/** Answers every error with `{code, message}`. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const body = describeException(exception);
    if (body.code === 'internalError') {
      // Only the stack is logged: the properties of a query error hold the request's values.
      this.logger.error(exception instanceof Error ? exception.stack : String(exception));
    }
    host.switchToHttp().getResponse<Response>().status(STATUS_BY_ERROR_CODE[body.code]).json(body);
  }
}
