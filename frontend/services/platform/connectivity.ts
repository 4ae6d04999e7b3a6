import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../../types/dependencies';

/** Identifies the current network. Signal strength and link speed do not affect the key. */
function getNetworkKey(state: NetInfoState): string {
  const ipAddress = state.type === NetInfoStateType.wifi ? state.details.ipAddress : null;
  return [state.type, state.isConnected, ipAddress].join();
}

export function createConnectivity(): Connectivity {
  // The reachability probe calls a third party, and fails on a venue LAN that has no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let previousKey: string | undefined;
      return NetInfo.addEventListener((state) => {
        const key = getNetworkKey(state);
        if (key === previousKey) return;
        previousKey = key;
        // An unknown state (null) counts as a network, so that requests are still attempted.
        listener(state.isConnected !== false);
      });
    },
  };
}
