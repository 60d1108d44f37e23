import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { navigateBack } from '@/utils/navigation';

import { PinConfirmationSheet } from './PinConfirmationSheet';
import { useSecurityStatusQuery } from './queries';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';
import { createRecoveryCode } from './requests';
import { SecurityStatusView } from './SecurityStatusView';

export function RecoveryCodeScreen() {
  const { t } = useTranslation();
  const statusQuery = useSecurityStatusQuery();
  const [isPinOpen, setIsPinOpen] = useState(false);
  const [code, setCode] = useState<string>();
  const hasCode = statusQuery.data?.hasRecoveryCode;
  const state = hasCode ? 'active' : 'missing';
  const actionLabel = t(hasCode ? 'security.recovery.replace' : 'security.recovery.create');

  return (
    <>
      {code ? (
        <RecoveryCodeDisplay code={code} onDone={navigateBack} />
      ) : (
        <Screen
          header={<ScreenHeader title={t('security.recovery.title')} />}
          footer={
            statusQuery.data && (
              <Button
                label={actionLabel}
                variant={hasCode ? 'secondary' : 'primary'}
                onPress={() => setIsPinOpen(true)}
              />
            )
          }
        >
          <SecurityStatusView query={statusQuery}>
            {() => (
              <EmptyView
                icon={LifeBuoyIcon}
                tone={hasCode ? 'success' : 'primary'}
                title={t(`security.recovery.${state}Title`)}
                message={t(`security.recovery.${state}Message`)}
              />
            )}
          </SecurityStatusView>
        </Screen>
      )}
      <PinConfirmationSheet
        title={actionLabel}
        isOpen={isPinOpen}
        onClose={() => setIsPinOpen(false)}
        submitPin={(pin) => createRecoveryCode(pin).then(setCode)}
      />
    </>
  );
}
