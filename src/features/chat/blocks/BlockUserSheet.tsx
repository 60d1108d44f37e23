import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import type { SheetState } from '@/components/SheetModal';
import type { UserSummary } from '@/services/api';

import { useBlockUserMutation } from './queries';

export function BlockUserSheet({ user, isOpen, onClose }: SheetState & { user: UserSummary }) {
  const { t } = useTranslation();
  const blocking = useBlockUserMutation();

  function closeSheet() {
    blocking.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('blocks.confirmTitle', { name: user.displayName })}
      message={t('blocks.confirmMessage')}
      confirmLabel={t('blocks.block')}
      isLoading={blocking.isPending}
      error={blocking.error}
      onConfirm={() => blocking.mutate(user.id, { onSuccess: closeSheet })}
    />
  );
}
