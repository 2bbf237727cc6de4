import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {Logger} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import type {NextFunction, Request, RequestHandler, Response} from 'express';
import helmet from 'helmet';
import {AppModule} from './app.module';
import {type Environment, environmentConfig} from './config/environment.config';
import {createLogger} from './logging/create-logger';
import {logRequest} from './logging/log-request.middleware';
import {MAX_REQUEST_BYTES} from './sync/sync.constants';

function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Without this, a busy keep-alive connection from a proxy delays the shutdown indefinitely. */
function closeConnectionsOnShutdown(httpServer: Server): RequestHandler {
  return (_request, response, next) => {
    if (!httpServer.listening) {
      response.setHeader('Connection', 'close');
    }
    next();
  };
}

export function configureApp(app: NestExpressApplication): void {
  const environment = app.get<Environment>(environmentConfig.KEY);
  app.useLogger(createLogger(environment));
  app.set('trust proxy', environment.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(logRequest);
  // The header middleware precedes the body parser so that parser errors carry the headers too.
  app.use(helmet(), disableCaching, closeConnectionsOnShutdown(app.getHttpServer()));
  app.useBodyParser('json', {limit: MAX_REQUEST_BYTES});
}

export async function startServer(): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    bodyParser: false,
    bufferLogs: true,
  });
  configureApp(app);

  const environment = app.get<Environment>(environmentConfig.KEY);
  const httpServer = await app.listen(environment.PORT, environment.HOST);
  const {port} = httpServer.address() as AddressInfo;
  Logger.log(`Listening on port ${port}`, 'Server');
  return app;
}
