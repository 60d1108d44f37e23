import type { UseMutationResult } from '@tanstack/react-query';
import ClockIcon from 'lucide-react-native/icons/clock';
import HeadsetIcon from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { StepHeading } from '@/components/StepHeading';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';

import { CodeCard } from './CodeCard';
import { ResetStepScreen } from './ResetStepScreen';
import { SupportContact } from './SupportContact';

type Receipt = Schemas['PinResetReceipt'];
type Props = {
  request: UseMutationResult<Receipt, unknown, void>;
  onBack: () => void;
  onDone: () => void;
};

export function StaffResetStep({ request, onBack, onDone }: Props) {
  const { t } = useTranslation();
  if (request.data) return <ResetReceipt receipt={request.data} onDone={onDone} />;
  return (
    <ResetStepScreen
      onBack={onBack}
      footer={
        <Button
          label={t('pinReset.staff.submit')}
          isLoading={request.isPending}
          onPress={request.mutate}
        />
      }
    >
      <EmptyView
        icon={HeadsetIcon}
        title={t('pinReset.staff.title')}
        message={t('pinReset.staff.message')}
      />
      <ErrorBanner error={request.error} />
    </ResetStepScreen>
  );
}

function ResetReceipt({ receipt, onDone }: { receipt: Receipt; onDone: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { reference, delaySeconds } = receipt;
  return (
    <ResetStepScreen onBack={onDone} footer={<Button label={t('common.done')} onPress={onDone} />}>
      <StepHeading
        title={t('pinReset.staff.sentTitle')}
        message={t('pinReset.staff.sentMessage')}
      />
      <CodeCard label={t('pinReset.staff.reference')} code={reference} />
      <SupportContact />
      <Banner
        icon={ClockIcon}
        message={t('pinReset.staff.delay', { duration: formatDuration(delaySeconds) })}
      />
    </ResetStepScreen>
  );
}
