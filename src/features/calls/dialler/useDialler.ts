import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { getAdapters } from '@/services/adapters';
import { playErrorHaptic } from '@/utils/haptics';

import { useCallAccountQuery, useCallRateQuery, useRecentCallsQuery } from '../queries';
import { startCall } from '../session/callController';
import { parseDialledNumber } from './dialledNumber';

const LOOKUP_DEBOUNCE_MS = 150;

/** Prices the dialled `characters`, and decides what the call button does with them. */
export function useDialler(characters: string, setCharacters: (characters: string) => void) {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatter();
  const isOnline = useIsOnline();
  const isAvailable = useIsFeatureAvailable('phoneCalls');
  const { data: account } = useCallAccountQuery();
  const { data: recentCalls } = useRecentCallsQuery();
  const [dialError, setDialError] = useState<{ characters: string; message: string }>();
  if (dialError && dialError.characters !== characters) setDialError(undefined);

  const number = parseDialledNumber(characters, useProfile().homeCountry);
  const [lookupNumber] = useDebounce(number.lookupNumber, LOOKUP_DEBOUNCE_MS);
  const rateQuery = useCallRateQuery(isOnline && number.lookupNumber ? lookupNumber : undefined);
  const isRateCurrent = lookupNumber === number.phoneNumber && !rateQuery.isPlaceholderData;
  const currentRate = isRateCurrent ? rateQuery.data : undefined;

  function showError(message: string): void {
    playErrorHaptic();
    setDialError({ characters, message });
  }

  const systemDialler = useMutation({
    mutationFn: () => getAdapters().callMedia.openSystemDialler(characters),
    onError: () => showError(t('calls.dialler.noSystemDialler')),
  });

  function getBlockedReason(): string | undefined {
    if (!isAvailable) return t('calls.dialler.unavailable');
    return isOnline ? undefined : t('calls.dialler.offline');
  }

  function dialNumber(): void {
    const lastNumber = recentCalls?.find((call) => call.phoneNumber)?.phoneNumber;
    const minCreditMinor = currentRate?.perMinuteMinor ?? 1;
    if (number.needsSystemDialler) systemDialler.mutate();
    else if (characters === '' && lastNumber) setCharacters(lastNumber);
    else if (!number.phoneNumber) showError(t('calls.dialler.invalidNumber'));
    else if (getBlockedReason() || currentRate === null) playErrorHaptic();
    else if (account && !account.phoneLink) router.push('/phone-link');
    else if (account && account.credit.amountMinor < minCreditMinor) {
      router.push({ pathname: '/call-credit', params: { number: number.phoneNumber } });
    } else startCall({ kind: 'pstn', phoneNumber: number.phoneNumber });
  }

  return {
    number,
    account,
    rate: rateQuery.data ?? undefined,
    blockedReason: getBlockedReason(),
    errorMessage:
      currentRate === null ? formatErrorCode('call_rate_not_found') : dialError?.message,
    dialNumber,
  };
}
