import type { Connectivity } from '@/services/adapters/core';

export const browserConnectivity: Connectivity = {
  watchReachability(_probeUrl, onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
  refreshReachability: () => undefined,
};
