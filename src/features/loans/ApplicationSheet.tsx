import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { type Detail, DetailList } from '@/components/DetailList';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { AuthorizationPad, type PaymentProof, sendAuthorizedRequest } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { hasErrorCode, isRejection, type Schemas } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/store/toastStore';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { LabelledAmount } from './LabelledAmount';

type Props = SheetState & {
  terms: Schemas['LoanTerms'];
  details: Detail[];
  idempotencyKey: string;
};

export function ApplicationSheet({ isOpen, onClose, terms, details, idempotencyKey }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();

  /** An attempt whose response was lost has succeeded, and the terms have been edited since. */
  function showEarlierApplication() {
    onClose();
    showToast(t('loans.alreadyApplied'));
    router.dismissTo('/loans');
  }

  const application = useMutation({
    mutationFn: (proof: PaymentProof) =>
      sendAuthorizedRequest(
        (api, header) => api.POST('/loans', { params: { header }, body: terms }),
        idempotencyKey,
        proof,
      ),
    onSuccess: ({ id, disbursalTransactionId }) => {
      playSuccessHaptic();
      onClose();
      router.replace(
        disbursalTransactionId
          ? `/transactions/${disbursalTransactionId}?isNew=true`
          : `/loans/${id}`,
      );
    },
    onError: (error) => {
      playErrorHaptic();
      if (hasErrorCode(error, 'idempotency_key_reused')) showEarlierApplication();
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });

  function getErrorMessage(): string | undefined {
    if (!application.error) return undefined;
    return isRejection(application.error)
      ? formatError(application.error)
      : t('loans.outcomeUnknown');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} isDismissible={!application.isPending}>
      <LabelledAmount
        label={t('loans.youBorrow')}
        currency={terms.currency}
        amountMinor={terms.principalMinor}
      />
      <DetailList isInset details={details} />
      <AuthorizationPad
        onAuthorize={application.mutate}
        errorMessage={getErrorMessage()}
        isLoading={application.isPending}
        isDisabled={!isOpen}
      />
    </Sheet>
  );
}
