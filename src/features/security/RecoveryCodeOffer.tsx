import { useMutation } from '@tanstack/react-query';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';

import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';
import { createRecoveryCode } from './requests';

type Props = { pin: string; accessToken?: string; onDone: () => void };

/** Offers a recovery code to a user who has just chosen `pin`. */
export function RecoveryCodeOffer({ pin, accessToken, onDone }: Props) {
  const { t } = useTranslation();
  const creation = useMutation({ mutationFn: () => createRecoveryCode(pin, accessToken) });

  if (creation.data) return <RecoveryCodeDisplay code={creation.data} onDone={onDone} />;
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('security.recovery.create')}
            isLoading={creation.isPending}
            onPress={creation.mutate}
          />
          <TextButton
            label={t('security.recovery.skip')}
            isDisabled={creation.isPending}
            onPress={onDone}
          />
        </>
      }
    >
      <EmptyView
        icon={LifeBuoyIcon}
        title={t('security.recovery.missingTitle')}
        message={t('security.recovery.missingMessage')}
      />
      <ErrorBanner error={creation.error} />
    </Screen>
  );
}
