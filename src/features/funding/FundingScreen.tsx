import { useLocalSearchParams } from 'expo-router';
import GlobeIcon from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryPickerSheet } from '@/components/CountryPickerSheet';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ProviderGate, useLinkedMethodsQuery } from '@/features/methods';
import { PaymentScreen } from '@/features/payments';
import { useProfile } from '@/hooks/useProfile';
import { createPersistedUserStore } from '@/store/userStores';

import { FundingFlow } from './FundingFlow';
import { listChannels } from './fundingOptions';
import { type FundingDirection, useCountryRulesQuery } from './queries';
import type { FundingParams } from './useFundingForm';

const DIRECTIONS = ['topup', 'cashout'] as const;

/** Someone who works abroad tops up in one country and cashes out in another. */
const useRecentCountryStore = createPersistedUserStore<Partial<Record<FundingDirection, string>>>(
  'fundingCountries',
  {},
);

export function TopUpScreen() {
  return <FundingScreen initialDirection="topup" />;
}

export function CashOutScreen() {
  return <FundingScreen initialDirection="cashout" />;
}

function FundingScreen({ initialDirection }: { initialDirection: FundingDirection }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<FundingParams>();
  const { homeCountry } = useProfile();
  const [direction, setDirection] = useState(initialDirection);
  const [selectedCountry, setSelectedCountry] = useState(params.country);
  const recentCountry = useRecentCountryStore((countries) => countries[direction]);
  const [isCountryPickerOpen, setIsCountryPickerOpen] = useState(false);
  const rulesQuery = useCountryRulesQuery();
  const methodsQuery = useLinkedMethodsQuery();

  function selectCountry(countryCode: string) {
    setSelectedCountry(countryCode);
    useRecentCountryStore.setState({ [direction]: countryCode });
  }

  const country = selectedCountry ?? recentCountry ?? homeCountry;
  const rules = rulesQuery.data?.filter((rule) => listChannels(rule, direction).length > 0) ?? [];
  const selectedRule = rules.find((rule) => rule.country === country);
  const openCountryPicker = () => setIsCountryPickerOpen(true);
  const header = (
    <ScreenHeader title={t('funding.title')}>
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({ value, label: t(`funding.${value}.name`) }))}
        value={direction}
        onChange={setDirection}
      />
    </ScreenHeader>
  );

  return (
    <ProviderGate title={t('funding.title')}>
      {selectedRule && methodsQuery.data ? (
        <FundingFlow
          header={header}
          direction={direction}
          rule={selectedRule}
          methods={methodsQuery.data}
          params={params}
          onChangeCountry={openCountryPicker}
        />
      ) : (
        <PaymentScreen header={header}>
          <QueryView<unknown>
            query={rulesQuery.data ? methodsQuery : rulesQuery}
            errorTitle={t('funding.loadFailed')}
          >
            {() => (
              <EmptyView
                icon={GlobeIcon}
                title={t('funding.unsupportedTitle')}
                message={t(
                  rules.length > 0 ? 'funding.unsupportedMessage' : 'funding.noCountriesMessage',
                )}
                action={
                  rules.length > 0
                    ? { label: t('funding.chooseCountry'), onPress: openCountryPicker }
                    : undefined
                }
              />
            )}
          </QueryView>
        </PaymentScreen>
      )}
      <CountryPickerSheet
        isOpen={isCountryPickerOpen}
        onClose={() => setIsCountryPickerOpen(false)}
        countryCodes={rules.map((rule) => rule.country)}
        value={country}
        onSelect={selectCountry}
      />
    </ProviderGate>
  );
}
