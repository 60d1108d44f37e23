import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { getDayOffset } from '@/utils/dates';
import { maskIdentifier } from '@/utils/identifiers';

import { listFieldDetails } from './billerFields';
import { CATEGORY_ICONS } from './categories';
import type { BillerSummary, SavedBiller } from './queries';

const DUE_SOON_DAY_COUNT = 7;

export function BillerListItem({ biller }: { biller: BillerSummary }) {
  const { t } = useTranslation();
  return (
    <ListItem
      hasChevron
      title={biller.name}
      subtitle={t(`bills.categories.${biller.category}`)}
      leading={<IconBadge icon={CATEGORY_ICONS[biller.category]} />}
      onPress={() => router.push(`/bills/${biller.id}`)}
    />
  );
}

export function SavedBillerListItem({
  saved,
  dueDate,
}: {
  saved: SavedBiller;
  dueDate: string | undefined;
}) {
  const { t } = useTranslation();
  const { biller } = saved;
  const [account] = listFieldDetails(biller.fields, saved.fieldValues);
  const dayCount = dueDate ? getDayOffset(dueDate) : Infinity;
  const isDueSoon = dayCount >= 0 && dayCount <= DUE_SOON_DAY_COUNT;
  return (
    <ListItem
      title={saved.nickname}
      subtitle={account ? `${biller.name} · ${maskIdentifier(account.value)}` : biller.name}
      leading={<IconBadge icon={CATEGORY_ICONS[biller.category]} />}
      badge={
        isDueSoon ? { tone: 'warning', label: t('bills.dueIn', { count: dayCount }) } : undefined
      }
      hasChevron={!isDueSoon}
      onPress={() => router.push(`/bills/${biller.id}?savedBillerId=${saved.id}`)}
    />
  );
}
