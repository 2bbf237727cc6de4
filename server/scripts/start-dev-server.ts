import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {parseEnvironment} from '../src/config/environment.config';
import {createDatabaseIfMissing, runMigrations} from './support/databases';
import {readDevVariables, SERVER_DIRECTORY} from './support/dev-environment';
import {createTerminationSignal, runScript} from './support/run-script';

async function startDevServer(): Promise<void> {
  const variables = readDevVariables();
  const {DATABASE_URL} = parseEnvironment(variables);
  await createDatabaseIfMissing(DATABASE_URL);
  await runMigrations(DATABASE_URL);

  const watcher = spawn('nest', ['start', '--watch', '--preserveWatchOutput', '--no-shell'], {
    cwd: SERVER_DIRECTORY,
    env: variables,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  createTerminationSignal().addEventListener('abort', () => watcher.kill());
  await once(watcher, 'exit');
  process.exitCode = watcher.exitCode ?? 0;
}

runScript(startDevServer);
