import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { type Detail, DetailList } from '@/components/DetailList';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Transaction } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { textVariants } from '@/theme';
import { playErrorHaptic } from '@/utils/haptics';

import { AuthorizationPad } from './AuthorizationPad';
import { UnresolvedPaymentBanner } from './UnresolvedPaymentBanner';
import type { PaymentProof } from './authorization';
import { showUnresolvedPayment, useUnresolvedPaymentStore } from './pendingPayment';
import { showPaymentReceipt } from './showPaymentReceipt';
import { type PaymentOrder, submitPayment } from './submitPayment';

export type PaymentSheetProps = SheetState &
  PaymentOrder & {
    details: Detail[];
    /** Why the payment cannot be confirmed. */
    blockedReason?: string;
    /** True while the figures are being priced. */
    isPricing?: boolean;
    /** By default the receipt leads back to the tabs. True leads back to the current screen. */
    returnsToScreen?: boolean;
    onAccepted?: (transaction: Transaction) => void;
    onRejected?: (error: unknown) => void;
    children?: ReactNode;
  };

/** The one payment flow: review, PIN or fingerprint, submit, then the receipt or a status check. */
export function PaymentSheet(props: PaymentSheetProps) {
  const { isOpen, onClose, title, total, details, isPricing = false, children } = props;
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const isOnline = useIsOnline();
  const hasUnresolvedPayment = useUnresolvedPaymentStore((state) => state.payment !== undefined);

  const payment = useMutation({
    // The order is a variable, so that the payment is the one on screen when it was authorized.
    mutationFn: ({ order, proof }: { order: PaymentOrder; proof: PaymentProof }) =>
      submitPayment(order, proof),
    onSuccess: (submission) => {
      onClose();
      if (submission.status === 'unknown') return showUnresolvedPayment(submission.payment);
      props.onAccepted?.(submission.transaction);
      if (!props.returnsToScreen && router.canDismiss()) router.dismissAll();
      showPaymentReceipt(submission.transaction);
    },
    onError: (error) => {
      playErrorHaptic();
      props.onRejected?.(error);
      void queryClient.invalidateQueries();
    },
  });

  function closeSheet() {
    payment.reset();
    onClose();
  }

  const blockedReason = isOnline ? props.blockedReason : t('common.offlineBanner');
  const errorMessage = payment.error ? formatError(payment.error) : undefined;

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} isDismissible={!payment.isPending}>
      <View style={styles.summary}>
        <Text role="heading" color="textMuted" align="center">
          {title}
        </Text>
        {isPricing ? (
          <SkeletonBlock width="50%" height={textVariants.amount.lineHeight} />
        ) : (
          <AmountDisplay money={total} />
        )}
      </View>
      {children}
      <DetailList isInset details={details} />
      {hasUnresolvedPayment ? (
        <UnresolvedPaymentBanner onOpen={closeSheet} />
      ) : (
        <AuthorizationPad
          onAuthorize={(proof) => payment.mutate({ order: props, proof })}
          errorMessage={payment.isPending ? undefined : (blockedReason ?? errorMessage)}
          isLoading={payment.isPending || isPricing}
          isDisabled={!isOpen || blockedReason !== undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center' } });
