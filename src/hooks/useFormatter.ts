import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { Language } from '@/services/api';

/** Returns the formatting functions for the current language and the device's region. */
export function useFormatter(): Formatter {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatter(i18n.language as Language, t), [i18n.language, t]);
}
