import {ConsoleLogger, type LogLevel} from '@nestjs/common';
import type {Environment} from '../config/environment.config';

const ENABLED_LEVELS: Record<Environment['LOG_LEVEL'], LogLevel[]> = {
  info: ['log', 'warn', 'error', 'fatal'],
  warn: ['warn', 'error', 'fatal'],
  error: ['error', 'fatal'],
  silent: [],
};

export function createLogger(environment: Environment): ConsoleLogger {
  return new ConsoleLogger({json: true, logLevels: ENABLED_LEVELS[environment.LOG_LEVEL]});
}
