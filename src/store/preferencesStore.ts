import type { Language } from '@/services/api';

import { createPersistedUserStore } from './userStores';

type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  areBalancesHidden: boolean;
};

export const usePreferencesStore = createPersistedUserStore<Preferences>('preferences', {
  appearance: 'system',
  language: 'system',
  areBalancesHidden: false,
});
