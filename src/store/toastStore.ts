import { AccessibilityInfo } from 'react-native';

import { createUserStore } from './userStores';

export const useToastStore = createUserStore<{ toast?: { message: string } }>({});

/** Shows a short confirmation that disappears by itself. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  // VoiceOver and TalkBack do not announce a view because of its role.
  AccessibilityInfo.announceForAccessibility(message);
}
