import { useTranslation } from 'react-i18next';

import { ParcelSummary, selectFeaturedParcel, useParcelsQuery } from '@/features/parcels';

import type { Widget } from '../queries';
import { WidgetCard, WidgetMessage } from './WidgetCard';

export function ParcelsWidget({ widget }: { widget: Widget }) {
  const { t } = useTranslation();
  const query = useParcelsQuery();
  const parcel = query.data && selectFeaturedParcel(query.data);
  return (
    <WidgetCard widget={widget} query={query} route={parcel ? `/parcels/${parcel.id}` : '/parcels'}>
      {() =>
        parcel ? (
          <ParcelSummary parcel={parcel} />
        ) : (
          <WidgetMessage
            message={t('home.widgets.parcels.empty')}
            actionLabel={t('home.showAddress')}
          />
        )
      }
    </WidgetCard>
  );
}
