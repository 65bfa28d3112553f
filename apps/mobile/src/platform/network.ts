import type { Connection, Network } from '@bike/logbook/backup/client/ports';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { NetworkState } from 'expo-network';

// `isInternetReachable` is passed over: a server at home needs no internet.
function connectionOf({ isConnected, type }: NetworkState): Connection {
  if (isConnected === false) return 'offline';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'unmetered' : 'metered';
}

export const network: Network = {
  connection: async () => connectionOf(await getNetworkStateAsync()),
  subscribe(listener) {
    let last: Connection | undefined;
    // Android also reports each change of signal strength.
    const subscription = addNetworkStateListener((state) => {
      if (connectionOf(state) !== last) listener((last = connectionOf(state)));
    });
    return () => subscription.remove();
  },
};
