import type {Request, Response} from 'express';
import type {Params} from 'nestjs-pino';
import type {Environment} from '../config/environment.config';

export function createLoggerOptions(environment: Environment): Params {
  return {
    pinoHttp: {
      level: environment.LOG_LEVEL,
      // These are allowlists. The default serializers log client addresses, the Authorization
      // header and the parameters of a failed query.
      wrapSerializers: false,
      serializers: {
        req: (request: Request) => ({
          method: request.method,
          path: request.originalUrl.split('?')[0],
        }),
        res: (response: Response) => ({statusCode: response.statusCode}),
        err: (error: Error) => ({type: error.name, message: error.message, stack: error.stack}),
      },
    },
  };
}
