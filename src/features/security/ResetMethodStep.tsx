import type { UseMutationResult } from '@tanstack/react-query';
import HeadsetIcon from 'lucide-react-native/icons/headset';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Spinner } from '@/components/Spinner';
import { StepHeading } from '@/components/StepHeading';
import { useBiometricMethod } from '@/hooks/useBiometricMethod';
import { useBiometricStatus } from '@/store/sessionStore';

import { ResetStepScreen } from './ResetStepScreen';

type Props = {
  fingerprintReset: UseMutationResult<void, unknown, void>;
  onSelect: (method: 'recoveryCode' | 'staff') => void;
  onBack: () => void;
};

export function ResetMethodStep({ fingerprintReset, onSelect, onBack }: Props) {
  const { t } = useTranslation();
  const { context, icon: biometricIcon } = useBiometricMethod();
  const hasFingerprint = useBiometricStatus() === 'enabled';
  const { mutate, isPending, error } = fingerprintReset;
  return (
    <ResetStepScreen onBack={onBack}>
      <StepHeading title={t('pinReset.method.title')} message={t('pinReset.method.message')} />
      <ErrorBanner error={error} />
      {isPending ? (
        <Spinner />
      ) : (
        <ListGroup>
          {hasFingerprint && (
            <ListItem
              hasChevron
              title={t('common.useFingerprint', { context })}
              subtitle={t('pinReset.method.immediate')}
              leading={<IconBadge icon={biometricIcon} />}
              onPress={mutate}
            />
          )}
          <ListItem
            hasChevron
            title={t('pinReset.method.recoveryCode')}
            subtitle={t('pinReset.method.immediate')}
            leading={<IconBadge icon={LifeBuoyIcon} />}
            onPress={() => onSelect('recoveryCode')}
          />
          <ListItem
            hasChevron
            title={t('pinReset.method.staff')}
            subtitle={t('pinReset.method.delayed')}
            leading={<IconBadge icon={HeadsetIcon} />}
            onPress={() => onSelect('staff')}
          />
        </ListGroup>
      )}
    </ResetStepScreen>
  );
}
