import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import CalendarOffIcon from 'lucide-react-native/icons/calendar-off';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnsavedChangesSheet } from '@/components/UnsavedChangesSheet';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useProfile } from '@/hooks/useProfile';
import type { CurrencyCode } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { type Fact, factsQuery, saveFact, useDeleteFactMutation } from '../reminders/queries';
import { useBillerCurrency } from '../reminders/useBillerCurrency';
import { FactFields } from './FactFields';
import { createFactInput, createFormValues, type FactFormValues } from './factForm';

export function NewFactScreen() {
  return <FactEditor />;
}

export function EditFactScreen() {
  const { t } = useTranslation();
  const { factId } = useLocalSearchParams<{ factId: string }>();
  const query = useQuery(factsQuery);
  // The form stays mounted after a deletion, until the screen has closed.
  const [fact, setFact] = useState<Fact>();
  const loadedFact = query.data?.find(({ id }) => id === factId);
  const biller = useBillerCurrency(loadedFact?.savedBillerId);
  if (loadedFact && !fact && !biller.isLoading) setFact(loadedFact);

  if (fact) return <FactEditor fact={fact} billerCurrency={biller.currency} />;
  return (
    <Screen header={<ScreenHeader title={t('facts.edit')} />}>
      <QueryView query={query} errorTitle={t('facts.loadFailed')}>
        {() =>
          loadedFact ? (
            <ListSkeleton />
          ) : (
            <EmptyView
              icon={CalendarOffIcon}
              title={t('facts.deletedTitle')}
              message={t('facts.deletedMessage')}
              action={{ label: t('common.goBack'), onPress: navigateBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function FactEditor({ fact, billerCurrency }: { fact?: Fact; billerCurrency?: CurrencyCode }) {
  const { t } = useTranslation();
  const [factId] = useState(() => fact?.id ?? randomUUID());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { displayCurrency } = useProfile();
  const form = useForm({
    defaultValues: createFormValues(fact, billerCurrency ?? displayCurrency),
  });
  const amountInput = useAmountInput(
    useWatch({ control: form.control, name: 'currency' }),
    fact?.amount?.amountMinor,
  );
  const hasChanges =
    form.formState.isDirty || amountInput.amountMinor !== fact?.amount?.amountMinor;
  const deletion = useDeleteFactMutation();
  const submission = useMutation({
    mutationFn: (values: FactFormValues) =>
      saveFact(factId, createFactInput(values, amountInput.amountMinor)),
  });
  const isFinished = submission.isSuccess || deletion.isSuccess;

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function submitValues(values: FactFormValues) {
    if (values.kind === 'bill_due' && amountInput.errorMessage) return;
    submission.mutate(values, {
      onSuccess: () => {
        playSuccessHaptic();
        showToast(t('facts.saved'));
      },
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(fact ? 'facts.edit' : 'facts.add')}
          actions={
            fact && (
              <IconButton
                icon={TrashIcon}
                color="error"
                label={t('facts.delete')}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label={t('common.save')}
            isLoading={submission.isPending}
            onPress={() => void form.handleSubmit(submitValues)()}
          />
        </>
      }
    >
      <FactFields form={form} amountInput={amountInput} />
      <UnsavedChangesSheet hasChanges={hasChanges && !isFinished} />
      <ConfirmationSheet
        isOpen={isConfirmingDeletion && !deletion.isSuccess}
        onClose={() => setIsConfirmingDeletion(false)}
        title={t('facts.deleteTitle')}
        message={t('facts.deleteMessage', { title: fact?.title })}
        confirmLabel={t('facts.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(factId)}
      />
    </Screen>
  );
}
