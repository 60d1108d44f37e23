import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { navigateBack } from '@/utils/navigation';

import { useHardwareBack } from './useHardwareBack';

/** Asks before a screen with unsaved changes is left. Render `sheet`, and pass `onBack` to the header. */
export function useDiscardConfirmation(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useHardwareBack(useIsFocused() && hasChanges, () => setIsOpen(true));
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasChanges }), [navigation, hasChanges]);

  return {
    onBack: () => (hasChanges ? setIsOpen(true) : navigateBack()),
    sheet: (
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('unsavedChanges.title')}
        message={t('unsavedChanges.message')}
        confirmLabel={t('unsavedChanges.discard')}
        onConfirm={() => {
          setIsOpen(false);
          navigateBack();
        }}
      />
    ),
  };
}
