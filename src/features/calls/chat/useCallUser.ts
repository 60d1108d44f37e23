import { useTranslation } from 'react-i18next';

import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { UserSummary } from '@/services/api';
import { showToast } from '@/store/toastStore';

import { startCall } from '../session/callController';

/** Returns the function that calls a member of `chatId`, or shows a toast if calls are unavailable. */
export function useCallUser(chatId: string): (peer: UserSummary) => void {
  const { t } = useTranslation();
  const isAvailable = useIsFeatureAvailable('appCalls');
  const isOnline = useIsOnline();
  return (peer) => {
    if (!isAvailable) showToast(t('calls.appCallsUnavailable'));
    else if (!isOnline) showToast(t('calls.dialler.offline'));
    else startCall({ kind: 'app', chatId, peer });
  };
}
