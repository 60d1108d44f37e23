import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/store/toastStore';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  return (text) => {
    void Clipboard.setStringAsync(text).then(() => showToast(t('common.copied')));
  };
}
