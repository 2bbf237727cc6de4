import {screen} from '@testing-library/react-native';

import {confirmUndo, getUndoLabels, renderHistory} from '../historyScreenHelpers';
import {createTransferFixture} from '../ledgerFixture';
import {pressButton, pressControl} from '../renderApp';

it('acceptance 7: undoing a transfer restores the totals, strikes it through and moves Undo', async () => {
  const {platform} = await createTransferFixture();
  await renderHistory(platform);

  await pressButton('Undo: rent');
  await confirmUndo();

  expect(screen.getByText('rent')).toHaveStyle({textDecorationLine: 'line-through'});
  expect(getUndoLabels()).toEqual(['Undo: Cash added']);
  await pressControl('tab', 'Containers');
  expect(screen.getByRole('button', {name: 'Safe, $61.00'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Envelope, $0.00'})).toBeOnTheScreen();
});
