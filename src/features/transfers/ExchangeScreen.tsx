import { useLocalSearchParams } from 'expo-router';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { CURRENCY_CODES, parseCurrencyCode } from '@/config/currencies';
import { PaymentScreen } from '@/features/payments';
import { useDefaultSourceCurrency, useWalletQuery } from '@/features/wallet';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import type { CurrencyCode } from '@/services/api';
import { parseAmountMinorParam } from '@/utils/routeParams';

import { ConversionCard } from './ConversionCard';
import { ConversionFooter } from './ConversionFooter';
import { ConversionReviewSheet } from './ConversionReviewSheet';
import { useConversionForm } from './useConversionForm';

export function ExchangeScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const params = useLocalSearchParams<{
    source?: string;
    target?: string;
    targetAmountMinor?: string;
  }>();
  const defaultSource = useDefaultSourceCurrency(useProfile().displayCurrency);
  const heldCurrencies = useWalletQuery().data?.balances.map(({ currency }) => currency) ?? [];
  const findOtherCurrency = (excludedCurrency: CurrencyCode | undefined) =>
    [defaultSource, ...heldCurrencies, ...CURRENCY_CODES].find(
      (currency) => currency !== excludedCurrency,
    ) ?? defaultSource;

  const requestedTarget = parseCurrencyCode(params.target);
  const initialSource = parseCurrencyCode(params.source) ?? findOtherCurrency(requestedTarget);
  const initialTarget =
    requestedTarget && requestedTarget !== initialSource
      ? requestedTarget
      : findOtherCurrency(initialSource);
  const targetAmountMinor = parseAmountMinorParam(params.targetAmountMinor);
  const form = useConversionForm(
    { source: initialSource, target: initialTarget },
    targetAmountMinor,
    targetAmountMinor ? 'target' : 'source',
  );
  const { source, target } = form.currencies;
  const quoteId = form.price?.quote?.id;
  const swapCurrencies = () => form.setCurrencies({ source: target, target: source });

  return (
    <>
      <PaymentScreen
        header={
          <ScreenHeader
            title={t('transfers.exchangeTitle')}
            actions={
              isOnline && (
                <IconButton
                  icon={ArrowUpDownIcon}
                  label={t('transfers.swap')}
                  onPress={swapCurrencies}
                />
              )
            }
          />
        }
        footer={<ConversionFooter form={form} />}
      >
        <ConversionCard
          form={form}
          labels={{ source: t('transfers.youExchange'), target: t('transfers.youGet') }}
          onChangeCurrencies={(currencies) =>
            currencies.source === currencies.target
              ? swapCurrencies()
              : form.setCurrencies(currencies)
          }
        />
      </PaymentScreen>
      {quoteId && (
        <ConversionReviewSheet
          form={form}
          title={t('transfers.exchangeReviewTitle', { source, target })}
          targetLabel={t('transfers.youGet')}
          createRequest={() => (api, header) =>
            api.POST('/exchanges', { params: { header }, body: { quoteId } })
          }
        />
      )}
    </>
  );
}
