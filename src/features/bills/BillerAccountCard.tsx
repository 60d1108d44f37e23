import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { useFormatter } from '@/hooks/useFormatter';

import { type FieldValues, listFieldDetails } from './billerFields';
import { useBillerQuery } from './queries';

type Props = { billerId: string; fieldValues: FieldValues | undefined };

export function BillerAccountCard({ billerId, fieldValues }: Props) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const { data: biller, error } = useBillerQuery(billerId);
  if (!biller) return <ErrorBanner error={error} />;
  return (
    <Card>
      <DetailList
        details={[
          { label: t('bills.provider'), value: biller.name },
          ...listFieldDetails(biller.fields, fieldValues),
          { label: t('common.country'), value: formatCountry(biller.country) },
        ]}
      />
    </Card>
  );
}
