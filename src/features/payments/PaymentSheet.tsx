import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/Action';
import { AmountDisplay } from '@/components/AmountDisplay';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { type Detail, DetailList } from '@/components/DetailList';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { queryClient } from '@/services/queryClient';
import { textVariants } from '@/theme';
import { playErrorHaptic } from '@/utils/haptics';

import { AuthorizationPad } from './AuthorizationPad';
import { UnresolvedPaymentBanner } from './UnresolvedPaymentBanner';
import type { PaymentProof } from './authorization';
import { openPaymentStatus, useUnresolvedPaymentStore } from './pendingPayment';
import { dismissToTarget, type ReturnTarget } from './returnTarget';
import { showPaymentReceipt } from './showPaymentReceipt';
import { type PaymentOrder, submitPayment } from './submitPayment';

type ReviewedOrder = PaymentOrder & { details: Detail[] };

export type PaymentSheetProps = SheetState &
  ReviewedOrder & {
    /** Why the payment cannot be confirmed. */
    blockedReason?: string;
    /** Removes the cause of `blockedReason`. */
    recoveryAction?: Action;
    /** True while the figures are being priced. */
    isPricing?: boolean;
    /** The default is `tabs`. */
    returnTarget?: ReturnTarget;
    onRejected?: (error: unknown) => void;
    children?: ReactNode;
  };

/** The one payment flow: review, PIN or fingerprint, submit, then the receipt or a status check. */
export function PaymentSheet(props: PaymentSheetProps) {
  const { isOpen, onClose, isPricing = false, recoveryAction, children } = props;
  const { formatError, formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const hasUnresolvedPayment = useUnresolvedPaymentStore((state) => state.payment !== undefined);

  const payment = useMutation({
    // The order is a variable, so that the payment is the one on screen when it was authorized.
    mutationFn: ({ order, proof }: { order: ReviewedOrder; proof: PaymentProof }) =>
      submitPayment(order, proof),
    onSuccess: (submission) => {
      onClose();
      if (submission.status === 'unknown') return openPaymentStatus(props.returnTarget);
      dismissToTarget(props.returnTarget);
      showPaymentReceipt(submission.transaction);
    },
    onError: (error) => {
      playErrorHaptic();
      props.onRejected?.(error);
      void queryClient.invalidateQueries();
    },
  });

  const resetPreviousResult = useEffectEvent(() => {
    if (!payment.isPending) payment.reset();
  });
  useEffect(() => {
    if (isOpen) resetPreviousResult();
  }, [isOpen]);

  // From authorization until the sheet has closed, it shows the submitted order and ignores updates.
  const isAccepted = payment.data?.status === 'accepted';
  const submittedOrder =
    payment.isPending || (isAccepted && !isOpen) ? payment.variables?.order : undefined;
  const { title, total, details } = submittedOrder ?? props;

  function renderConfirmation() {
    if (!submittedOrder) {
      if (hasUnresolvedPayment) return <UnresolvedPaymentBanner onOpen={onClose} />;
      if (!isOnline) return <ConnectivityBanner />;
      if (props.blockedReason && !isPricing) {
        return (
          <>
            <Banner tone="error" message={props.blockedReason} />
            {recoveryAction && <Button {...recoveryAction} />}
          </>
        );
      }
    }
    return (
      <AuthorizationPad
        // New figures discard the digits typed, and the scan started, for the previous ones.
        key={JSON.stringify([isOpen, title, total, details])}
        scanPrompt={`${formatMoney(total)} · ${title}`}
        onAuthorize={(proof) => payment.mutate({ order: props, proof })}
        errorMessage={payment.error ? formatError(payment.error) : undefined}
        isLoading={payment.isPending || isPricing}
        isDisabled={!isOpen}
      />
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} isDismissible={!payment.isPending}>
      <View style={styles.summary}>
        <Text role="heading" color="textMuted" align="center">
          {title}
        </Text>
        {isPricing && !submittedOrder ? (
          <SkeletonBlock width="50%" height={textVariants.amount.lineHeight} />
        ) : (
          <AmountDisplay money={total} />
        )}
      </View>
      {children && <View style={submittedOrder && styles.inert}>{children}</View>}
      <DetailList isInset details={details} />
      {renderConfirmation()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  inert: { pointerEvents: 'none' },
});
