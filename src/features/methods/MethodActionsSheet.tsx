import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';

import { MethodListItem } from './MethodListItem';
import { type LinkedMethod, useRemoveMethodMutation, useSetDefaultMethodMutation } from './queries';

export function MethodActionsSheet({
  method,
  isOpen,
  onClose,
}: SheetState & { method: LinkedMethod }) {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const defaultChange = useSetDefaultMethodMutation();
  const removal = useRemoveMethodMutation();

  function closeSheets() {
    defaultChange.reset();
    removal.reset();
    setIsConfirmingRemoval(false);
    onClose();
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isConfirmingRemoval} onClose={closeSheets}>
        <MethodListItem method={method} />
        <ErrorBanner error={defaultChange.error} />
        {method.status === 'active' && !method.isDefault && (
          <Button
            label={t('methods.makeDefault')}
            isLoading={defaultChange.isPending}
            onPress={() => defaultChange.mutate(method.id, { onSuccess: closeSheets })}
          />
        )}
        <Button
          variant="destructive"
          label={t('methods.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        onClose={closeSheets}
        title={t(`methods.removeTitle.${method.kind}`)}
        message={t('methods.removeMessage', { name: method.label })}
        confirmLabel={t(`methods.confirmRemoval.${method.kind}`)}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(method.id, { onSuccess: closeSheets })}
      />
    </>
  );
}
