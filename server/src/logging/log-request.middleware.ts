import {Logger} from '@nestjs/common';
import type {NextFunction, Request, Response} from 'express';

const logger = new Logger('Request');

/** Logs a completed request. The log must hold no client address, token or body. */
export function logRequest({method, path}: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.log({method, path, statusCode: response.statusCode, durationMs});
  });
  next();
}
