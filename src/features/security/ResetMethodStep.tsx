import type { UseMutationResult } from '@tanstack/react-query';
import FingerprintPatternIcon from 'lucide-react-native/icons/fingerprint-pattern';
import HeadsetIcon from 'lucide-react-native/icons/headset';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useBiometricStatus } from '@/store/sessionStore';

import { ResetStepScreen } from './ResetStepScreen';

type Props = {
  fingerprintReset: UseMutationResult<void, unknown, void>;
  onSelect: (method: 'recoveryCode' | 'staff') => void;
  onBack: () => void;
};

export function ResetMethodStep({ fingerprintReset, onSelect, onBack }: Props) {
  const { t } = useTranslation();
  const hasFingerprint = useBiometricStatus() === 'enabled';
  const { mutate, isPending, error } = fingerprintReset;
  return (
    <ResetStepScreen onBack={onBack}>
      <Text role="heading" variant="screenTitle">
        {t('pinReset.method.title')}
      </Text>
      <Text color="textMuted">{t('pinReset.method.message')}</Text>
      <ErrorBanner error={error} />
      {isPending ? (
        <Spinner />
      ) : (
        <ListGroup>
          {hasFingerprint && (
            <ListItem
              hasChevron
              title={t('common.useFingerprint')}
              subtitle={t('pinReset.method.immediate')}
              leading={<IconBadge icon={FingerprintPatternIcon} />}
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
