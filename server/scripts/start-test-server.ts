import {once} from 'node:events';
import {startServer} from '../src/server';
import {createTemporaryDatabase} from './support/databases';
import {createTerminationSignal, runScript} from './support/run-script';

async function startTestServer(): Promise<void> {
  const termination = once(createTerminationSignal(), 'abort');
  const database = await createTemporaryDatabase();
  try {
    process.env.DATABASE_URL = database.url;
    process.env.HOST ??= '127.0.0.1';
    process.env.LOG_LEVEL ??= 'warn';
    // A test suite registers all of its devices from one address.
    process.env.REGISTRATIONS_PER_MINUTE ??= '10000';

    const app = await startServer();
    console.log(`Test server ready at ${await app.getUrl()}`);
    await termination;
    await app.close();
  } finally {
    await database.drop();
  }
}

runScript(startTestServer);
