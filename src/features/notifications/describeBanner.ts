import type { TFunction } from 'i18next';

import type { Formatter } from '@/i18n/formatter';

import type { BannerContent } from './notificationStore';

/** Reports whether the screen at `pathname` is the banner's target or the list that contains it. */
export function isTargetVisible({ kind, route }: BannerContent, pathname: string): boolean {
  if (kind === 'security' || pathname === '/') return false;
  return route === pathname || route.startsWith(`${pathname}/`);
}

export function describeBanner(banner: BannerContent, t: TFunction, { formatMoney }: Formatter) {
  const { kind, sender, title, text, amount } = banner;
  const parts = [];
  if (amount && sender && (kind === 'payments' || kind === 'requests')) {
    parts.push(t(`notifications.amounts.${kind}`, { amount: formatMoney(amount) }));
  } else if (amount) {
    parts.push(formatMoney(amount));
  }
  if (text) parts.push(text);

  return {
    title: title ?? sender?.displayName ?? t(`notifications.kinds.${kind}.title`),
    message: parts.join(' · ') || t(`notifications.kinds.${kind}.fallback`),
  };
}
