import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/Banner';
import { PickerSheet } from '@/components/PickerSheet';
import { useProfile } from '@/hooks/useProfile';
import { getAdapters } from '@/services/adapters';
import { formatPhoneNumber, normalizePhoneNumber } from '@/utils/phone';

/** Picks an E.164 number from the phone book. Render `feedback` for its errors and choices. */
export function useContactNumberPicker(onPick: (phone: string) => void) {
  const { t } = useTranslation();
  const { homeCountry } = useProfile();
  const [phoneChoices, setPhoneChoices] = useState<string[]>([]);
  const [failure, setFailure] = useState<'denied' | 'no_number'>();

  const picker = useMutation({
    mutationFn: () => getAdapters().contactPicker.pickContact(),
    onMutate: () => setFailure(undefined),
    onSuccess: (result) => {
      if (result.status === 'denied') setFailure('denied');
      if (result.status !== 'picked') return;

      const phones = [
        ...new Set(
          result.phoneNumbers.flatMap((text) => normalizePhoneNumber(text, homeCountry) ?? []),
        ),
      ];
      if (phones.length > 1) setPhoneChoices(phones);
      else if (phones[0]) onPick(phones[0]);
      else setFailure('no_number');
    },
  });

  const feedback = (
    <>
      <ErrorBanner error={picker.error} />
      {failure === 'no_number' && <Banner message={t('recipients.contactWithoutNumber')} />}
      {failure === 'denied' && (
        <Banner
          message={t('recipients.contactsDenied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void getAdapters().systemUi.openAppSettings(),
          }}
        />
      )}
      <PickerSheet
        title={t('recipients.chooseNumber')}
        isOpen={phoneChoices.length > 0}
        onClose={() => setPhoneChoices([])}
        value={undefined}
        onSelect={onPick}
        options={phoneChoices.map((value) => ({ value, title: formatPhoneNumber(value) }))}
      />
    </>
  );
  return { pickContactNumber: () => picker.mutate(), feedback };
}
