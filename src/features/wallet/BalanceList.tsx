import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HIDDEN_AMOUNT } from '@/components/AmountDisplay';
import { CurrencyFlag } from '@/components/Flag';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';
import { usePreferencesStore } from '@/store/preferencesStore';
import { MAX_ROW_AMOUNT_FONT_SCALE } from '@/theme';

export function BalanceList({ wallet }: { wallet: Schemas['Wallet'] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isHidden = usePreferencesStore((state) => state.areBalancesHidden);
  const { balances, displayCurrency } = wallet;
  return (
    <ListGroup>
      {balances.map(({ currency, amountMinor, displayAmountMinor }) => (
        <ListItem
          key={currency}
          title={t(`currencies.${currency}`)}
          subtitle={currency}
          leading={<CurrencyFlag currency={currency} />}
          onPress={() => router.push(`/balances/${currency}`)}
          trailing={
            <>
              <Text isTabular variant="rowTitle" maxFontSizeMultiplier={MAX_ROW_AMOUNT_FONT_SCALE}>
                {isHidden ? HIDDEN_AMOUNT : formatMoney({ currency, amountMinor })}
              </Text>
              {!isHidden && currency !== displayCurrency && displayAmountMinor !== undefined && (
                <Text isTabular variant="caption" color="textMuted">
                  {formatMoney({ currency: displayCurrency, amountMinor: displayAmountMinor })}
                </Text>
              )}
            </>
          }
        />
      ))}
    </ListGroup>
  );
}
