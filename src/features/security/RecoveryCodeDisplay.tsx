import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StepHeading } from '@/components/StepHeading';

import { CodeCard } from './CodeCard';

/** The only screen that ever shows a recovery code. */
export function RecoveryCodeDisplay({ code, onDone }: { code: string; onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader hasBackButton={false} />}
      footer={<Button label={t('security.recovery.saved')} onPress={onDone} />}
    >
      <StepHeading
        title={t('security.recovery.displayTitle')}
        message={t('security.recovery.displayMessage')}
      />
      <CodeCard label={t('security.recovery.title')} code={code} />
      <Banner icon={ShieldAlertIcon} message={t('security.recovery.warning')} />
    </Screen>
  );
}
