import {AppState} from 'react-native';

import {appLifecycle} from './appLifecycle';

it('forwards only the states of a running app', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['unknown', 'inactive', 'background', 'extension', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([['inactive'], ['background'], ['active']]);
});

it('removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
