import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetState } from './SheetModal';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = SheetState & {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isLoading?: boolean;
  error?: unknown;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  error,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      <ErrorBanner error={error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <TextButton label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
