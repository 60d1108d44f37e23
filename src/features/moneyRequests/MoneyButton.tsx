import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ActionSheet, type Chat } from '@/features/chat';

/** The composer's button. A direct chat offers to request or send; a group only to request. */
export function MoneyButton({ chat: { id, peer } }: { chat: Chat }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openRequestForm = () => router.push(`/request?chatId=${id}`);
  return (
    <>
      <IconButton
        isPlain
        icon={HandCoinsIcon}
        color="primary"
        label={t(peer ? 'moneyRequests.requestOrSend' : 'moneyRequests.title')}
        onPress={peer ? () => setIsMenuOpen(true) : openRequestForm}
      />
      {peer && (
        <ActionSheet
          title={peer.displayName}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            { label: t('moneyRequests.title'), icon: HandCoinsIcon, onPress: openRequestForm },
            {
              label: t('transfers.sendTitle'),
              icon: SendIcon,
              onPress: () => router.push(`/send?handle=${peer.handle}&returnsToChat=true`),
            },
          ]}
        />
      )}
    </>
  );
}
