import {startServer} from './server';

async function bootstrap(): Promise<void> {
  const app = await startServer();
  app.enableShutdownHooks();
}

void bootstrap();
