import { router } from 'expo-router';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SecurityBanners } from '@/features/security';
import { MainActionBar, TotalBalance } from '@/features/wallet';
import { size } from '@/theme';

import { HomeHeader } from './HomeHeader';
import { useWidgetsQuery, type Widget } from './queries';
import { BalancesWidget } from './widgets/BalancesWidget';
import { CallCreditWidget } from './widgets/CallCreditWidget';
import { EventsWidget } from './widgets/EventsWidget';
import { ParcelsWidget } from './widgets/ParcelsWidget';
import { TransfersWidget } from './widgets/TransfersWidget';

const WIDGET_COMPONENTS = {
  balances: BalancesWidget,
  events: EventsWidget,
  parcels: ParcelsWidget,
  transfers: TransfersWidget,
  call_credit: CallCreditWidget,
};

function renderWidget(widget: Widget) {
  const Component = WIDGET_COMPONENTS[widget.type];
  return <Component key={widget.type} widget={widget} />;
}

export function HomeScreen() {
  const { t } = useTranslation();
  const query = useWidgetsQuery();
  return (
    <Screen isTab isRefreshable header={<HomeHeader />}>
      <SecurityBanners />
      <TotalBalance />
      <MainActionBar />
      <QueryView query={query} errorTitle={t('home.loadFailed')}>
        {(widgets) =>
          widgets.length === 0 ? (
            <EmptyView
              icon={LayoutGridIcon}
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
              action={{ label: t('home.chooseWidgets'), onPress: () => router.push('/widgets') }}
            />
          ) : (
            <View style={styles.grid}>{widgets.map(renderWidget)}</View>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: size.cardGap },
});
