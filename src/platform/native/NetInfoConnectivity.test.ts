import NetInfo from '@react-native-community/netinfo';

import {NetInfoConnectivity} from './NetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const connectivity = new NetInfoConnectivity();

it('turns off the reachability requests', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [{isConnected: true, isInternetReachable: false}, true],
  [{isConnected: null}, true],
  [{isConnected: false}, false],
])('reports the state %j as isConnected %p', async (state, expected) => {
  NetInfo.refresh.mockResolvedValue(state);

  await expect(connectivity.isConnected()).resolves.toBe(expected);
});

it('calls a listener only when the connection is lost or regained', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [true, true, false, false, true].forEach(isConnected => emitState({isConnected}));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
