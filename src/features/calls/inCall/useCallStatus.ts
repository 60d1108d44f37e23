import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCallTimer } from '../presentation';
import type { ActiveCall } from '../session/callStore';

/** Shorter than a second, so that the timer never appears to skip one. */
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the call's status line, and a warning during the last minute that the credit pays for. */
export function useCallStatus({ phase, audioState, outcome, answeredAtMs, record }: ActiveCall) {
  const { t } = useTranslation();
  const elapsedSeconds = useSyncExternalStore(subscribeToTicks, () =>
    answeredAtMs && !outcome ? Math.max(0, Math.floor((Date.now() - answeredAtMs) / 1000)) : 0,
  );

  function getStatusText(): string {
    if (outcome) return t(`calls.outcomes.${outcome}`);
    if (phase !== 'answered') return t(`calls.phases.${phase}`);
    return audioState === 'connected'
      ? formatCallTimer(elapsedSeconds)
      : t(`calls.phases.${audioState}`);
  }

  function getCreditWarning(): string | undefined {
    if (outcome || !record?.maxDurationSeconds) return undefined;
    const remainingSeconds = Math.max(0, record.maxDurationSeconds - elapsedSeconds);
    return t('calls.credit.warning', { time: formatCallTimer(remainingSeconds) });
  }

  return {
    statusText: getStatusText(),
    isTimerShown: !outcome && phase === 'answered' && audioState === 'connected',
    creditWarning: getCreditWarning(),
  };
}
