import {createTemporaryDatabase} from '../../scripts/support/databases';

/** Fails the run once, instead of once per test, when no test database can be created. */
export default async function checkDatabaseAccess(): Promise<void> {
  const database = await createTemporaryDatabase();
  await database.drop();
}
