import { randomUUID } from 'expo-crypto';
import PencilLineIcon from 'lucide-react-native/icons/pencil-line';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { AmountKeypad } from '@/components/AmountKeypad';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CurrencyChip } from '@/components/CurrencyChip';
import { FieldError } from '@/components/FieldError';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { UserListItem } from '@/components/UserListItem';
import { CURRENCY_CODES } from '@/config/currencies';
import type { AmountInput } from '@/hooks/useAmountInput';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CurrencyCode } from '@/services/api';
import { spacing } from '@/theme';
import { playSuccessHaptic } from '@/utils/haptics';
import { getFirstName } from '@/utils/text';

import { RequestHeader } from './RequestHeader';
import { type MoneyRequest, useCreateRequestMutation } from './queries';
import { countParticipants, type PayerSelection, splitBill } from './splitBill';

const MAX_NOTE_LENGTH = 140;
const CURRENCY_OPTIONS = CURRENCY_CODES.map((currency) => ({ currency }));

type Props = {
  chatId: string | undefined;
  selection: PayerSelection;
  amountInput: AmountInput;
  note: string;
  onChangeNote: (note: string) => void;
  onChangeCurrency: (currency: CurrencyCode) => void;
  onChangePayers: (() => void) | undefined;
  onCreated: (request: MoneyRequest) => void;
};

export function RequestForm(props: Props) {
  const { chatId, selection, amountInput, note } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactScreen();
  const creation = useCreateRequestMutation();
  const { currency, amountMinor } = amountInput;
  const split = amountMinor ? splitBill(amountMinor, selection) : undefined;

  function getDisabledReason(): string | undefined {
    if (!isOnline) return t('common.offlineTitle');
    if (!amountMinor) return t('payments.enterAmount');
    return split ? undefined : t('moneyRequests.tooSmallToSplit');
  }

  function submitRequest() {
    if (!split) return;
    const draft = { id: creation.variables?.id ?? '', chatId, currency, ...split, note };
    // A retry of the same draft keeps its ID, so a lost response cannot cause a second request.
    const isRetry = JSON.stringify(draft) === JSON.stringify(creation.variables);
    creation.mutate(isRetry ? draft : { ...draft, id: randomUUID() }, {
      onSuccess: (request) => {
        playSuccessHaptic();
        props.onCreated(request);
      },
    });
  }

  const disabledReason = getDisabledReason();
  const amountLabel = t(
    countParticipants(selection) > 1 ? 'moneyRequests.billTotal' : 'moneyRequests.youRequest',
  );
  return (
    <Screen
      header={<RequestHeader />}
      footer={
        <>
          <ErrorBanner error={creation.error} />
          <AmountKeypad input={amountInput} />
          <Button
            label={disabledReason ?? t('moneyRequests.submit')}
            isDisabled={disabledReason !== undefined}
            isLoading={creation.isPending || creation.isSuccess}
            onPress={submitRequest}
          />
        </>
      }
    >
      <ListGroup>
        <PayerSummary {...props} />
      </ListGroup>
      <Card style={styles.amountCard}>
        <View style={styles.amount}>
          <Text variant="caption" color="textMuted">
            {amountLabel}
          </Text>
          <AmountField
            label={amountLabel}
            value={amountInput.text}
            onChangeText={amountInput.setText}
          />
          <FieldError message={amountInput.errorMessage} />
        </View>
        <CurrencyChip
          label={t('common.currency')}
          value={currency}
          options={CURRENCY_OPTIONS}
          onSelect={props.onChangeCurrency}
        />
      </Card>
      <TextField
        isLabelHidden
        icon={PencilLineIcon}
        label={t('moneyRequests.note')}
        hint={isCompact ? undefined : t('moneyRequests.expiryHint')}
        value={note}
        onChangeText={props.onChangeNote}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
      />
    </Screen>
  );
}

function PayerSummary({ selection, amountInput, onChangePayers }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { currency, amountMinor = 0 } = amountInput;
  const participantCount = countParticipants(selection);
  const [firstPayer] = selection.payers;
  const changeButton = onChangePayers && (
    <TextButton label={t('common.change')} onPress={onChangePayers} />
  );
  if (firstPayer && participantCount === 1)
    return <UserListItem user={firstPayer} trailing={changeButton} />;

  function describeShares(): string {
    const share = splitBill(amountMinor, selection)?.shares[0];
    if (share) {
      const amount = formatMoney({ currency, amountMinor: share.amountMinor });
      const isEven = amountMinor % participantCount === 0;
      return t(isEven ? 'moneyRequests.each' : 'moneyRequests.aboutEach', { amount });
    }
    const names = selection.payers.map(({ displayName }) => getFirstName(displayName));
    return (selection.isRequesterIncluded ? [t('moneyRequests.you'), ...names] : names).join(', ');
  }

  return (
    <ListItem
      title={t('moneyRequests.people', { participantCount })}
      subtitle={describeShares()}
      leading={<IconBadge icon={UsersIcon} />}
      trailing={changeButton}
    />
  );
}

const styles = StyleSheet.create({
  amountCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  amount: { flex: 1 },
});
