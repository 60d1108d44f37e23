import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { TextButton } from '@/components/TextButton';
import { navigateBack } from '@/utils/navigation';

import { useDiscardParcelMutation } from './queries';
import type { Parcel } from './types';

/** Removes an expected parcel, or declines an unexpected one, after a confirmation. */
export function DiscardParcelButton({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useDiscardParcelMutation(parcel);
  const action = parcel.status === 'expected' ? 'remove' : 'decline';
  return (
    <>
      <TextButton
        color="error"
        label={t(`parcels.${action}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`parcels.${action}Title`)}
        message={t(`parcels.${action}Message`)}
        confirmLabel={t(action === 'remove' ? 'parcels.remove' : 'parcels.declineConfirm')}
        onConfirm={() => removal.mutate(undefined, { onSuccess: navigateBack })}
        isLoading={removal.isPending}
        error={removal.error}
      />
    </>
  );
}
