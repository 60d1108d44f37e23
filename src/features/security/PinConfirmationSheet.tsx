import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';
import { SheetPinPad } from '@/components/SheetPinPad';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { playErrorHaptic } from '@/utils/haptics';

type Props = SheetState & {
  title: string;
  message?: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  submitPin: (pin: string) => Promise<unknown>;
};

export function PinConfirmationSheet({ title, message, submitPin, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (pin: string) => submitPin(pin),
    onSuccess: () => onClose(),
    onError: playErrorHaptic,
  });

  function closeSheet() {
    reset();
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={closeSheet} isDismissible={!isPending}>
      <Text color="textMuted" align="center">
        {message ?? t('security.confirmWithPin')}
      </Text>
      <SheetPinPad
        onComplete={(pin) => mutate(pin)}
        errorMessage={error ? formatError(error) : undefined}
        isLoading={isPending}
      />
    </Sheet>
  );
}
