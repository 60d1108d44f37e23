import { router } from 'expo-router';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import SendIcon from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { PickerSheet } from '@/components/PickerSheet';
import type { Chat } from '@/features/chat';

/** The composer's button. A direct chat offers to request or send; a group only to request. */
export function MoneyButton({ chat: { id, peer } }: { chat: Chat }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const requestRoute = `/request?chatId=${id}`;
  return (
    <>
      <IconButton
        isPlain
        icon={HandCoinsIcon}
        color="primary"
        label={t(peer ? 'moneyRequests.requestOrSend' : 'moneyRequests.title')}
        onPress={() => (peer ? setIsMenuOpen(true) : router.push(requestRoute))}
      />
      {peer && (
        <PickerSheet
          title={peer.displayName}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          value={undefined}
          onSelect={(route) => router.push(route)}
          options={[
            {
              value: requestRoute,
              title: t('moneyRequests.title'),
              leading: <IconBadge icon={HandCoinsIcon} />,
            },
            {
              value: `/send?handle=${peer.handle}&returnsToChat=true`,
              title: t('transfers.sendTitle'),
              leading: <IconBadge icon={SendIcon} />,
            },
          ]}
        />
      )}
    </>
  );
}
