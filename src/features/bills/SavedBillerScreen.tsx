import { router, useLocalSearchParams } from 'expo-router';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { navigateBack } from '@/utils/navigation';

import { BillerAccountCard } from './BillerAccountCard';
import {
  MAX_NICKNAME_LENGTH,
  type SavedBiller,
  useDeleteSavedBillerMutation,
  useRenameSavedBillerMutation,
  useSavedBillersQuery,
} from './queries';

export function SavedBillerScreen() {
  const { t } = useTranslation();
  const { savedBillerId } = useLocalSearchParams<{ savedBillerId: string }>();
  const query = useSavedBillersQuery();
  const saved = query.data?.find(({ id }) => id === savedBillerId);
  if (saved) return <SavedBillerForm saved={saved} />;
  return (
    <Screen header={<ScreenHeader title={t('bills.edit')} />}>
      <QueryView query={query} errorTitle={t('bills.billerLoadFailed')}>
        {() => (
          <EmptyView
            icon={ReceiptTextIcon}
            title={t('bills.removedTitle')}
            message={t('bills.removeMessage')}
            action={{ label: t('bills.browse'), onPress: () => router.dismissTo('/bills') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function SavedBillerForm({ saved }: { saved: SavedBiller }) {
  const { t } = useTranslation();
  const [text, setText] = useState(saved.nickname);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const renaming = useRenameSavedBillerMutation(saved.id);
  const removal = useDeleteSavedBillerMutation(saved.id);
  const nickname = text.trim();

  function closeConfirmation() {
    removal.reset();
    setIsConfirmingRemoval(false);
  }

  function returnToBills() {
    closeConfirmation();
    router.dismissTo('/bills');
  }

  return (
    <Screen
      header={<ScreenHeader title={t('bills.edit')} />}
      footer={
        <Button
          label={nickname ? t('common.save') : t('bills.nicknameRequired')}
          isDisabled={!nickname}
          isLoading={renaming.isPending}
          onPress={() => renaming.mutate(nickname, { onSuccess: navigateBack })}
        />
      }
    >
      <TextField
        label={t('bills.nickname')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_NICKNAME_LENGTH}
        returnKeyType="done"
      />
      <ErrorBanner error={renaming.error} />
      <BillerAccountCard billerId={saved.biller.id} fieldValues={saved.fieldValues} />
      <TextButton
        color="error"
        label={t('bills.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirmingRemoval}
        onClose={closeConfirmation}
        title={t('bills.removeTitle', { name: saved.nickname })}
        message={t('bills.removeMessage')}
        confirmLabel={t('bills.confirmRemoval')}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(undefined, { onSuccess: returnToBills })}
      />
    </Screen>
  );
}
