import {act, fireEvent, screen} from '@testing-library/react-native';

import {MAX_HISTORY_PAGES} from '@store/endpoints/historyEndpoints';
import {ONE_20_BILL} from '@test/builders';
import {failStatements} from '@test/databaseHelpers';
import {createLongHistoryFixture} from '@test/historyFixture';
import {getEntryTitles, renderHistory} from '@test/historyScreenHelpers';
import {flushUpdates, pressButton} from '@test/renderApp';

async function reachListEnd() {
  const [entry] = screen.getAllByText(/^Sale /);
  await act(async () => fireEvent(entry, 'endReached'));
  await flushUpdates();
}

it('restarts at the newest page when every loaded entry was deleted', async () => {
  const {platform, container, containerService, createContainer} =
    await createLongHistoryFixture(260);
  await createContainer({name: 'Envelope', counts: ONE_20_BILL});
  await renderHistory(platform);
  for (let pageCount = 1; pageCount <= MAX_HISTORY_PAGES; pageCount += 1) {
    await reachListEnd();
  }
  const stopFailing = failStatements(platform, /ORDER BY occurred_at/);
  await reachListEnd();
  stopFailing();

  await containerService.deleteContainer(container.id);
  await pressButton('Try again');
  await flushUpdates();

  expect(getEntryTitles()).toEqual(['Cash added']);
});
