import { Redirect } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountDisplay } from '@/components/AmountDisplay';
import { AmountEntryCard } from '@/components/AmountEntryCard';
import { AmountKeypad } from '@/components/AmountKeypad';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { AmountDueSheet, PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useAmountInput } from '@/hooks/useAmountInput';
import type { Schemas } from '@/services/api';

import { useCheckoutStore } from './checkout';
import { formatMerchantCode } from './merchantCode';

export function CheckoutScreen() {
  // The store is read once, so that a delayed lookup cannot change the shop under review.
  const [{ checkout }] = useState(() => useCheckoutStore.getState());
  return checkout ? <CheckoutForm checkout={checkout} /> : <Redirect href="/pay" />;
}

function CheckoutForm({ checkout }: { checkout: Schemas['Checkout'] }) {
  const { merchant, chargeId, note } = checkout;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amountInput = useAmountInput(merchant.currency);
  const hasFixedAmount = checkout.amountMinor !== undefined;
  const [isReviewing, setIsReviewing] = useState(hasFixedAmount);
  const amountMinor = checkout.amountMinor ?? amountInput.amountMinor ?? 0;
  const price = { currency: merchant.currency, amountMinor };

  return (
    <>
      <PaymentScreen
        header={<ScreenHeader title={t('pay.storeTitle')} />}
        footer={
          <>
            {!hasFixedAmount && <AmountKeypad input={amountInput} />}
            <Button
              label={
                amountMinor
                  ? t('pay.payAmount', { amount: formatMoney(price) })
                  : t('payments.enterAmount')
              }
              isDisabled={!amountMinor}
              onPress={() => setIsReviewing(true)}
            />
          </>
        }
      >
        <ListGroup>
          <ListItem
            leading={<IconBadge icon={StoreIcon} />}
            title={merchant.name}
            subtitle={`${merchant.city} · ${formatMerchantCode(merchant.code)}`}
          />
        </ListGroup>
        {hasFixedAmount ? (
          <Card>
            <AmountDisplay money={price} />
            <Text color="textMuted" align="center">
              {note ?? t('pay.setByShop')}
            </Text>
          </Card>
        ) : (
          <AmountEntryCard
            label={t('pay.amount', { currency: merchant.currency })}
            input={amountInput}
          />
        )}
      </PaymentScreen>
      <AmountDueSheet
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        title={t('pay.reviewTitle', { name: merchant.name })}
        amountDue={price}
        details={[
          { label: t('pay.price'), value: formatMoney(price) },
          ...(note ? [{ label: t('transactions.receipt.note'), value: note }] : []),
        ]}
        createRequest={(quoteId) => (api, header) =>
          api.POST('/purchases', {
            params: { header },
            body: { merchantCode: merchant.code, amountMinor, chargeId, quoteId },
          })
        }
      />
    </>
  );
}
