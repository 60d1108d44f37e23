import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import type { SheetState } from '@/components/SheetModal';

import { useWithdrawLoanMutation } from './queries';

export function WithdrawalSheet({ loanId, isOpen, onClose }: SheetState & { loanId: string }) {
  const { t } = useTranslation();
  const withdrawal = useWithdrawLoanMutation(loanId);

  function closeSheet() {
    withdrawal.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('loans.withdrawal.title')}
      message={t('loans.withdrawal.message')}
      confirmLabel={t('loans.withdrawal.confirm')}
      isLoading={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={() => withdrawal.mutate(undefined, { onSuccess: closeSheet })}
    />
  );
}
