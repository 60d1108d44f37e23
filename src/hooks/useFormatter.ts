import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { Language } from '@/services/api';

/** Returns the formatting functions for the current language and the device's region. */
export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  // A tab stays mounted for days: "Today" must render again when the app returns on a later one.
  useSyncExternalStore(focusManager.subscribe, () => new Date().setHours(0, 0, 0, 0));
  return useMemo(() => createFormatter(i18n.language as Language, t), [i18n.language, t]);
}
