import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import type {Connectivity, Unsubscribe} from '../PlatformServices';

/** `isInternetReachable` is not used: it is false on a network that reaches only a local server. */
function isStateConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export class NetInfoConnectivity implements Connectivity {
  constructor() {
    // By default NetInfo polls a Google server on iOS. Configuring it later would drop listeners.
    NetInfo.configure({reachabilityShouldRun: () => false});
  }

  async isConnected(): Promise<boolean> {
    // `fetch` returns a cached state, and iOS delivers no network change to a background app.
    return isStateConnected(await NetInfo.refresh());
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    // NetInfo also calls its listeners on subscription, on `refresh` and for signal changes.
    let wasConnected: boolean | undefined;
    return NetInfo.addEventListener(state => {
      const isConnected = isStateConnected(state);
      const hasChanged = wasConnected !== undefined && isConnected !== wasConnected;
      wasConnected = isConnected;
      if (hasChanged) {
        listener(isConnected);
      }
    });
  }
}
