import fs from 'node:fs';

import {screen} from '@testing-library/react-native';

import {createTestPlatform} from '@test/createTestPlatform';
import {flushUpdates, renderApp} from '@test/renderApp';

it('closes the database on unmount, which removes its journal files', async () => {
  const platform = createTestPlatform();
  const app = await renderApp(platform);

  app.unmount();
  await flushUpdates();

  expect(fs.readdirSync(platform.databaseDriver.directoryPath)).toEqual(['cashfold.db']);
});

it('deletes the cached copies of shared files at launch', async () => {
  const platform = createTestPlatform();
  await platform.fileAccess.shareFile({name: 'history.csv'});

  await renderApp(platform);

  expect(platform.fileAccess.sharedFiles).toEqual([]);
});

it('launches when the cached copies cannot be deleted', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.fileAccess, 'deleteTemporaryFiles').mockRejectedValue(new Error('EBUSY'));

  await renderApp(platform);

  expect(await screen.findByText('No containers yet')).toBeOnTheScreen();
});
