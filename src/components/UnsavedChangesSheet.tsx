import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before any navigation removes the screen while `hasChanges`. */
export function UnsavedChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function discardChanges() {
    setPendingAction(undefined);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== undefined}
      onClose={() => setPendingAction(undefined)}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      onConfirm={discardChanges}
    />
  );
}
