import type { AppDependencies } from '@/features/shell';
import { usePreferencesStore } from '@/store/preferencesStore';

import { createFakeAdapters } from '../fakes';
import { fakeDevice } from '../fakes/fakeDevice';
import { firePushEvent } from '../fakes/pushGateway';
import { getDevServerUrl } from '../serverUrl';
import { browserCallMedia } from './callMedia';
import { browserConnectivity } from './connectivity';
import type { BrowserControls } from './controls';
import { browserFiles } from './files';
import { framedWebBrowser } from './webBrowser';

export function createBrowserDependencies(): AppDependencies {
  const controls: BrowserControls = {
    fakeDevice,
    firePushEvent,
    setLanguage: (language) => usePreferencesStore.setState({ language }),
  };
  window.tidewireControls = controls;
  Object.assign(fakeDevice, window.tidewireLaunchOptions?.device);

  return {
    serverUrl: window.tidewireLaunchOptions?.serverUrl ?? getDevServerUrl(),
    adapters: {
      ...createFakeAdapters(),
      callMedia: browserCallMedia,
      connectivity: browserConnectivity,
      webBrowser: framedWebBrowser,
      files: browserFiles,
    },
  };
}
