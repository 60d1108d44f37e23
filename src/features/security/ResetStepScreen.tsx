import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

type Props = { onBack: () => void; footer?: ReactNode; children: ReactNode };

/** The frame of one step of a PIN reset. Going back calls `onBack` instead of leaving the route. */
export function ResetStepScreen({ onBack, ...screenProps }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('pinReset.title')} onBack={onBack} />}
      {...screenProps}
    />
  );
}
