import CopyIcon from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import { getAdapters } from '@/services/adapters';
import type { Schemas } from '@/services/api';
import { createThemedStyles, radius, spacing, type TextVariant } from '@/theme';
import { formatAmountInput } from '@/utils/money';

import { formatAccountNumber } from './bankAccount';
import { type ExternalPayment, useCancelPaymentMutation } from './queries';

type Props = { payment: ExternalPayment; instructions: Schemas['PaymentInstructions'] };

/** Tells the user how to finish a cash pickup, a cash deposit or a bank transfer. */
export function PaymentInstructionsCard({ payment, instructions }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMoney, locale } = useFormatter();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const cancellation = useCancelPaymentMutation(payment.id);

  const { amount, beneficiaryName } = payment;
  const depositKind = payment.channel === 'bank' ? 'transfer' : 'deposit';
  const kind = beneficiaryName ? 'pickup' : depositKind;
  const amountDue = { ...amount, amountMinor: amount.amountMinor + payment.feeMinor };
  const codeLabel = t(`funding.instructions.${kind}.code`);
  const message = t(`funding.instructions.${kind}.message`, {
    name: beneficiaryName ?? '',
    amount: formatMoney(kind === 'pickup' ? amount : amountDue),
    date: formatDate(instructions.expiresAt, 'dateTime'),
  });
  const shareCode = () =>
    void getAdapters().systemUi.shareText(`${codeLabel}: ${instructions.code}\n${message}`);

  function closeConfirmation() {
    cancellation.reset();
    setIsConfirmingCancel(false);
  }

  return (
    <Card>
      <View style={styles.values}>
        <CopyableValue label={codeLabel} value={instructions.code} variant="screenTitle" />
        {kind !== 'pickup' && (
          <CopyableValue
            label={t('funding.amountDue')}
            value={formatMoney(amountDue)}
            copiedText={formatAmountInput(amountDue, locale)}
            variant="heading"
          />
        )}
        <CopyableValue
          label={t('funding.beneficiary.bank.name')}
          value={instructions.accountHolder}
        />
        <CopyableValue
          label={t('funding.account')}
          value={formatAccountNumber(instructions.accountNumber ?? '')}
          copiedText={instructions.accountNumber}
        />
        <CopyableValue label={t('funding.bankCode')} value={instructions.bankCode} />
      </View>
      <Text variant="detail" color="textMuted">
        {message}
      </Text>
      <View>
        {kind === 'pickup' && (
          <Button
            isSmall
            variant="secondary"
            icon={ShareIcon}
            label={t('funding.shareCode')}
            onPress={shareCode}
          />
        )}
        <TextButton
          color="error"
          label={t(`funding.instructions.${kind}.cancel`)}
          onPress={() => setIsConfirmingCancel(true)}
        />
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingCancel}
        onClose={closeConfirmation}
        title={t('funding.cancelTitle')}
        message={t(`funding.instructions.${kind}.cancelMessage`)}
        confirmLabel={t('funding.confirmCancel')}
        cancelLabel={t('funding.keepPayment')}
        isLoading={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate(undefined, { onSuccess: closeConfirmation })}
      />
    </Card>
  );
}

type CopyableValueProps = {
  label: string;
  value: string | undefined;
  /** What a banking app accepts when pasted, if it differs from `value`. */
  copiedText?: string;
  variant?: TextVariant;
};

function CopyableValue({ label, value, copiedText, variant = 'label' }: CopyableValueProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  if (!value) return null;
  return (
    <View style={styles.valueRow}>
      <View style={styles.valueText}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant={variant}>{value}</Text>
      </View>
      <IconButton
        isPlain
        icon={CopyIcon}
        color="primary"
        label={t('common.copy', { label })}
        onPress={() => copyText(copiedText ?? value)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  values: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  valueText: { flex: 1 },
}));
