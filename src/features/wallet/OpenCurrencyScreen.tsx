import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import WalletIcon from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { EmptyView } from '@/components/EmptyView';
import { CurrencyFlag } from '@/components/Flag';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { CURRENCY_CODES } from '@/config/currencies';
import type { CurrencyCode, Schemas } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { size, useTheme } from '@/theme';
import { navigateBack } from '@/utils/navigation';

import { useOpenBalanceMutation, useWalletQuery } from './queries';

export function OpenCurrencyScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useWalletQuery();
  const mutation = useOpenBalanceMutation();

  function openBalance(currency: CurrencyCode) {
    mutation.mutate(currency, {
      onSuccess: () => {
        showToast(t('wallet.opened', { currency }));
        navigateBack();
      },
    });
  }

  function renderCurrencies({ balances }: Schemas['Wallet']) {
    const currencies = CURRENCY_CODES.filter(
      (code) => !balances.some(({ currency }) => currency === code),
    );
    if (currencies.length === 0) {
      return (
        <EmptyView
          icon={WalletIcon}
          title={t('wallet.allOpenTitle')}
          message={t('wallet.allOpenMessage')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
      );
    }
    return (
      <>
        <Text color="textMuted" align="center">
          {t('wallet.openCurrencyMessage')}
        </Text>
        <ListGroup>
          {currencies.map((currency) => (
            <ListItem
              key={currency}
              title={t(`currencies.${currency}`)}
              subtitle={currency}
              leading={<CurrencyFlag currency={currency} />}
              onPress={() => openBalance(currency)}
              accessory={
                mutation.isPending && mutation.variables === currency ? (
                  <Spinner />
                ) : (
                  <CirclePlusIcon size={size.iconLarge} color={colors.primary} />
                )
              }
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('wallet.openCurrency')}>
          <ErrorBanner error={mutation.error} />
        </ScreenHeader>
      }
    >
      <QueryView query={query} errorTitle={t('wallet.loadFailed')}>
        {renderCurrencies}
      </QueryView>
    </Screen>
  );
}
