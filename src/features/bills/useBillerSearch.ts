import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useProfile } from '@/hooks/useProfile';
import { foldText } from '@/utils/text';

import {
  type BillerCategory,
  type BillerFilter,
  type SavedBiller,
  useBillerCatalogueQuery,
  useSavedBillersQuery,
} from './queries';

const SEARCH_DEBOUNCE_MS = 200;

/** Ignores the country: saved billers stay on top wherever they are. */
function matchesFilter({ nickname, biller }: SavedBiller, { search = '', category }: BillerFilter) {
  const names = foldText(`${nickname} ${biller.name}`);
  const words = foldText(search).split(/\s+/);
  return (!category || biller.category === category) && words.every((word) => names.includes(word));
}

export function useBillerSearch() {
  const { homeCountry } = useProfile();
  const savedQuery = useSavedBillersQuery();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const [category, setCategory] = useState<BillerCategory>();
  const [selection, setSelection] = useState<{ country: string | undefined }>();

  const defaultCountry = savedQuery.data?.[0]?.biller.country ?? homeCountry;
  // A search covers every country, unless the user has chosen one.
  const implicitCountry = search ? undefined : defaultCountry;
  const filter = { search, category, country: selection ? selection.country : implicitCountry };
  const catalogueQuery = useBillerCatalogueQuery(filter);
  const isDefaultCountryEmpty = catalogueQuery.data?.countries.includes(defaultCountry) === false;
  if (!selection && savedQuery.data && isDefaultCountryEmpty) setSelection({ country: undefined });

  return {
    filter,
    searchText,
    setSearchText,
    setCategory,
    setCountry: (country: string | undefined) => setSelection({ country }),
    catalogueQuery,
    savedBillers: savedQuery.data?.filter((saved) => matchesFilter(saved, filter)) ?? [],
  };
}
