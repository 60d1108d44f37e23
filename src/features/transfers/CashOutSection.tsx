import { router } from 'expo-router';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { useIsFeatureAvailable } from '@/hooks/useIsFeatureAvailable';

/** Links to the cash-out form, for a recipient without an account. */
export function CashOutSection() {
  const { t } = useTranslation();
  if (!useIsFeatureAvailable('paymentProvider')) return null;
  return (
    <Section title={t('transfers.cashOut.heading')}>
      <ListGroup>
        <ListItem
          hasChevron
          title={t('transfers.cashOut.title')}
          subtitle={t('transfers.cashOut.subtitle')}
          leading={<IconBadge icon={BanknoteIcon} />}
          onPress={() => router.push('/cash-out')}
        />
      </ListGroup>
    </Section>
  );
}
