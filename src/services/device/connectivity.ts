import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/adapters/core';

export const connectivity: Connectivity = {
  watchReachability(probeUrl, onChange) {
    // NetInfo probes a third-party host unless it is configured before the first subscription.
    NetInfo.configure({ reachabilityUrl: probeUrl, useNativeReachability: false });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is null while a probe is in flight.
      if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
    });
  },
  refreshReachability: () => void NetInfo.refresh(),
};
