import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { SupportContact } from '@/features/security';
import type { Schemas } from '@/services/api';

/** Opens the options of a user who cannot receive the sign-in code. */
export function CodeHelpButton({ channel }: { channel: Schemas['ContactChannel'] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <TextButton label={t('onboarding.codeHelp.title')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('onboarding.codeHelp.title')} isOpen={isOpen} onClose={closeSheet}>
        <Text color="textMuted" align="center">
          {t(`onboarding.codeHelp.${channel}`)}
        </Text>
        <Text color="textMuted" align="center">
          {t('onboarding.codeHelp.lostPhone')}
        </Text>
        <SupportContact />
        <TextButton label={t('common.close')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
