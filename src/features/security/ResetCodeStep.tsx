import { useMutation } from '@tanstack/react-query';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { CodeForm } from '@/components/CodeForm';
import { EmptyView } from '@/components/EmptyView';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Spinner } from '@/components/Spinner';
import { useProfile } from '@/hooks/useProfile';
import { callApi } from '@/services/api';
import { type CodeChallenge, requestCodeChallenge } from '@/services/api/codeChallenge';

import { listMaskedContacts, type MaskedContact } from './contactLabels';
import { ResetStepScreen } from './ResetStepScreen';

const CHANNEL_ICONS = { phone: MessageSquareIcon, email: MailIcon };

type Props = { onVerified: () => void; onBack: () => void };
type Challenge = CodeChallenge & { contact: MaskedContact };

async function createChallenge(contact: MaskedContact): Promise<Challenge> {
  const challenge = await requestCodeChallenge((api) =>
    api.POST('/pin-reset/code', { body: { channel: contact.channel } }),
  );
  return { ...challenge, contact };
}

/** Verifies a one-time code, the first factor of a reset on a signed-in device. */
export function ResetCodeStep({ onVerified, onBack }: Props) {
  const { t } = useTranslation();
  const contacts = listMaskedContacts(useProfile());
  const [challenge, setChallenge] = useState<Challenge>();
  const codeRequest = useMutation({
    mutationFn: createChallenge,
    onSuccess: (created) => setChallenge(created),
  });

  async function verifyCode(challengeId: string, code: string) {
    await callApi((api) => api.POST('/pin-reset/verification', { body: { challengeId, code } }));
    onVerified();
  }

  if (challenge) {
    return (
      <ResetStepScreen onBack={() => setChallenge(undefined)}>
        <CodeForm
          destination={challenge.contact.label}
          resendAtMs={challenge.resendAtMs}
          verifyCode={(code) => verifyCode(challenge.id, code)}
          resendCode={() => createChallenge(challenge.contact).then(setChallenge)}
        />
      </ResetStepScreen>
    );
  }
  const pendingChannel = codeRequest.isPending ? codeRequest.variables.channel : undefined;
  return (
    <ResetStepScreen onBack={onBack}>
      <EmptyView
        icon={KeyRoundIcon}
        title={t('pinReset.code.title')}
        message={t('pinReset.code.message')}
      />
      <ErrorBanner error={codeRequest.error} />
      <ListGroup>
        {contacts.map((contact) => (
          <ListItem
            key={contact.channel}
            title={t(`pinReset.code.${contact.channel}`)}
            subtitle={contact.label}
            leading={<IconBadge icon={CHANNEL_ICONS[contact.channel]} />}
            accessory={pendingChannel === contact.channel && <Spinner />}
            hasChevron={!pendingChannel}
            onPress={pendingChannel ? undefined : () => codeRequest.mutate(contact)}
          />
        ))}
      </ListGroup>
    </ResetStepScreen>
  );
}
