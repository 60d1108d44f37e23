import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { countAffordableMinutes, useCallAccountQuery } from '@/features/calls';
import { useFormatter } from '@/hooks/useFormatter';

import type { Widget } from '../queries';
import { useVisibleMoney } from './useVisibleMoney';
import { WidgetCard, WidgetMessage } from './WidgetCard';

export function CallCreditWidget({ widget }: { widget: Widget }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatter();
  const formatMoney = useVisibleMoney();
  const query = useCallAccountQuery();
  return (
    <WidgetCard widget={widget} query={query} route="/call-credit">
      {({ credit, recentRate: rate }) => (
        <View>
          <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(credit)}
          </Text>
          <WidgetMessage
            message={
              rate
                ? t('home.callMinutes', {
                    minuteCount: countAffordableMinutes(credit, rate),
                    destination: rate.country ? formatCountry(rate.country) : rate.destination,
                  })
                : t('home.widgets.call_credit.empty')
            }
            actionLabel={t('home.addCredit')}
          />
        </View>
      )}
    </WidgetCard>
  );
}
