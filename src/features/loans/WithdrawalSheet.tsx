import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import type { SheetState } from '@/components/SheetModal';
import { callApi } from '@/services/api';

import { invalidateLoans } from './queries';

export function WithdrawalSheet({ loanId, isOpen, onClose }: SheetState & { loanId: string }) {
  const { t } = useTranslation();
  const withdrawal = useMutation({
    mutationFn: () =>
      callApi((api) => api.POST('/loans/{loanId}/withdrawal', { params: { path: { loanId } } })),
    onSuccess: () => onClose(),
    onSettled: () => void invalidateLoans(),
  });
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('loans.withdrawal.title')}
      message={t('loans.withdrawal.message')}
      confirmLabel={t('loans.withdrawal.confirm')}
      isLoading={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={withdrawal.mutate}
    />
  );
}
