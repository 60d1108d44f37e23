import { useMutation } from '@tanstack/react-query';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';
import { callApi } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { navigateBack } from '@/utils/navigation';
import { formatPhoneNumber } from '@/utils/phone';

import { PhoneCallsUnavailableView } from './PhoneCallsUnavailableView';
import { PhoneLinkForm } from './PhoneLinkForm';
import { storePhoneLink, useCallAccountQuery } from './queries';

export function PhoneLinkScreen() {
  const { t } = useTranslation();
  const accountQuery = useCallAccountQuery();
  const isAvailable = useIsFeatureAvailable('phoneCalls');
  const [isChanging, setIsChanging] = useState(false);
  const phoneLink = accountQuery.data?.phoneLink;

  if (phoneLink && !isChanging) {
    return (
      <LinkedNumber phoneNumber={phoneLink.phoneNumber} onChange={() => setIsChanging(true)} />
    );
  }
  if (accountQuery.data && isAvailable)
    return <PhoneLinkForm linkedNumber={phoneLink?.phoneNumber} />;
  return (
    <Screen header={<ScreenHeader title={t('calls.link.title')} />}>
      <QueryView query={accountQuery} errorTitle={t('calls.link.loadFailed')}>
        {() => <PhoneCallsUnavailableView />}
      </QueryView>
    </Screen>
  );
}

function LinkedNumber({ phoneNumber, onChange }: { phoneNumber: string; onChange: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const linkRemoval = useMutation({
    mutationFn: () => callApi((api) => api.DELETE('/phone/link')),
    onSuccess: () => {
      setIsConfirming(false);
      navigateBack();
      storePhoneLink(undefined);
      showToast(t('calls.link.unlinked'));
    },
  });
  return (
    <Screen
      header={<ScreenHeader title={t('calls.link.callerId')} />}
      footer={
        <>
          <Button variant="secondary" label={t('calls.link.change')} onPress={onChange} />
          <Button
            variant="destructive"
            label={t('calls.link.unlink')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <EmptyView
        icon={PhoneOutgoingIcon}
        tone="success"
        title={formatPhoneNumber(phoneNumber)}
        message={t('calls.link.linkedMessage')}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => {
          linkRemoval.reset();
          setIsConfirming(false);
        }}
        title={t('calls.link.unlinkTitle')}
        message={t('calls.link.unlinkMessage')}
        confirmLabel={t('calls.link.confirmUnlink')}
        onConfirm={() => linkRemoval.mutate()}
        isLoading={linkRemoval.isPending}
        error={linkRemoval.error}
      />
    </Screen>
  );
}
