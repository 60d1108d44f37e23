import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import SearchIcon from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { ProviderGate } from '@/features/methods';
import { PaymentScreen } from '@/features/payments';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

import { BillerListItem, SavedBillerListItem } from './BillerListItems';
import { CountryFilterButton } from './CountryFilterButton';
import { BILLER_CATEGORIES } from './categories';
import { useBillerSearch } from './useBillerSearch';

type Props = {
  /** The next due date, as YYYY-MM-DD, by saved biller ID. */
  dueDates?: Partial<Record<string, string>>;
};

export function BillsScreen({ dueDates }: Props) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const isOnline = useIsOnline();
  const {
    filter,
    searchText,
    setSearchText,
    setCategory,
    setCountry,
    catalogueQuery,
    savedBillers,
  } = useBillerSearch();
  const countries = catalogueQuery.data?.countries ?? [];

  function clearFilters() {
    setCategory(undefined);
    setCountry(undefined);
  }

  const emptyView =
    countries.length === 0 ? (
      <EmptyView
        icon={ReceiptTextIcon}
        title={t('bills.emptyTitle')}
        message={t('bills.emptyMessage')}
      />
    ) : (
      <EmptyView
        icon={SearchIcon}
        title={t('bills.noMatchTitle')}
        message={t('bills.noMatchMessage')}
        action={
          filter.category || filter.country
            ? { label: t('bills.searchEverywhere'), onPress: clearFilters }
            : { label: t('common.clearSearch'), onPress: () => setSearchText('') }
        }
      />
    );

  const searchHeader = (
    <ScreenHeader
      title={t('bills.title')}
      actions={
        <CountryFilterButton countries={countries} value={filter.country} onSelect={setCountry} />
      }
    >
      <SearchField label={t('bills.search')} value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!filter.category}
          onPress={() => setCategory(undefined)}
        />
        {BILLER_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`bills.categories.${category}`)}
            isSelected={category === filter.category}
            onPress={() => setCategory(category)}
          />
        ))}
      </ChipRow>
    </ScreenHeader>
  );

  return (
    <ProviderGate title={t('bills.title')}>
      <PaymentScreen
        isScrollable={false}
        header={isOnline ? searchHeader : <ScreenHeader title={t('bills.title')} />}
      >
        <QueryView
          query={catalogueQuery}
          errorTitle={t('bills.loadFailed')}
          skeleton={<ListSkeleton hasScreenInset rowCount={8} />}
        >
          {({ items }) => (
            <GroupedList
              // A new filter starts at the top of the list.
              key={JSON.stringify(filter)}
              items={[...savedBillers, ...items]}
              getKey={({ id }) => id}
              getSectionTitle={(item) =>
                'nickname' in item ? t('bills.saved') : formatCountry(item.country)
              }
              renderItem={(item) =>
                'nickname' in item ? (
                  <SavedBillerListItem saved={item} dueDate={dueDates?.[item.id]} />
                ) : (
                  <BillerListItem biller={item} />
                )
              }
              emptyView={emptyView}
            />
          )}
        </QueryView>
      </PaymentScreen>
    </ProviderGate>
  );
}
