import {spawnSync} from 'node:child_process';
import {createTemporaryDatabase} from './support/databases';
import {SERVER_DIRECTORY} from './support/dev-environment';
import {runScript} from './support/run-script';

const GENERATE_ARGUMENTS = [
  'migration:generate',
  '--pretty',
  '--dataSource=src/database/data-source.ts',
];

/** Compares the entities with a freshly migrated database, so local schema edits have no effect. */
async function generateMigration(): Promise<void> {
  const database = await createTemporaryDatabase();
  const {status, error} = spawnSync(
    'typeorm-ts-node-commonjs',
    [...GENERATE_ARGUMENTS, ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: {...process.env, DATABASE_URL: database.url},
      stdio: 'inherit',
      shell: process.platform === 'win32',
    },
  );
  await database.drop();
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

runScript(generateMigration);
