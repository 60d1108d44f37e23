import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import type { SheetState } from '@/components/SheetModal';
import type { UserSummary } from '@/services/api';

import { useBlockUserMutation } from './queries';

export function BlockUserSheet({ user, isOpen, onClose }: SheetState & { user: UserSummary }) {
  const { t } = useTranslation();
  const blockCreation = useBlockUserMutation();

  function closeSheet() {
    blockCreation.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('blocks.confirmTitle', { name: user.displayName })}
      message={t('blocks.confirmMessage')}
      confirmLabel={t('blocks.block')}
      isLoading={blockCreation.isPending}
      error={blockCreation.error}
      onConfirm={() => blockCreation.mutate(user.id, { onSuccess: closeSheet })}
    />
  );
}
