import { router } from 'expo-router';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/Avatar';
import { ErrorBanner } from '@/components/Banner';
import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { EmptyView } from '@/components/EmptyView';
import { GroupedList } from '@/components/GroupedList';
import { ListItem } from '@/components/ListItem';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { size, useTheme } from '@/theme';

import { DestinationFlag } from './DestinationFlag';
import { describeFinishedCall, formatCallDestination, getTargetName } from './presentation';
import { useCallHistoryQuery, useRecentCallsQuery } from './queries';
import { type Call, getCallTarget } from './session/callStore';

type Props = { onSelectNumber: (phoneNumber: string) => void };

export function CallHistoryList({ onSelectNumber }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const historyQuery = useCallHistoryQuery();
  const recentQuery = useRecentCallsQuery();
  return (
    <QueryView
      query={{ ...historyQuery, data: historyQuery.data ?? recentQuery.data }}
      errorTitle={t('calls.history.loadFailed')}
      skeleton={<ListSkeleton hasScreenInset rowCount={6} />}
    >
      {(calls) => (
        <GroupedList
          items={calls}
          getKey={({ id }) => id}
          getSectionTitle={({ startedAt }) => formatDay(startedAt)}
          renderItem={(call) => <CallListItem call={call} onSelectNumber={onSelectNumber} />}
          header={
            <>
              <ConnectivityBanner
                updatedAtMs={historyQuery.dataUpdatedAt || recentQuery.dataUpdatedAt}
              />
              <ErrorBanner error={historyQuery.isFetchNextPageError && historyQuery.error} />
            </>
          }
          emptyView={
            <EmptyView
              icon={PhoneIcon}
              title={t('calls.history.emptyTitle')}
              message={t('calls.history.emptyMessage')}
              action={{ label: t('calls.history.dialNumber'), onPress: () => onSelectNumber('') }}
            />
          }
          isLoadingMore={historyQuery.isFetchingNextPage}
          onEndReached={historyQuery.loadNextPage}
        />
      )}
    </QueryView>
  );
}

function CallListItem({ call, onSelectNumber }: Props & { call: Call }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const target = getCallTarget(call);
  const { icon: Icon, isMissed, text } = describeFinishedCall(call, t);
  const context = formatCallDestination(call, t) ?? t(`calls.directions.${call.direction}`);
  return (
    <ListItem
      title={getTargetName(target, t)}
      titleColor={isMissed ? 'error' : undefined}
      subtitle={isMissed ? text : `${context} · ${text}`}
      leading={
        target.kind === 'app' ? (
          <UserAvatar user={target.peer} />
        ) : (
          <DestinationFlag countryCode={parsePhoneNumberFromString(target.phoneNumber)?.country} />
        )
      }
      trailing={
        <>
          {call.minutePrice ? (
            <Text variant="rowTitle" color={call.costMinor > 0 ? 'text' : 'textMuted'} isTabular>
              {formatMoney({ currency: call.minutePrice.currency, amountMinor: call.costMinor })}
            </Text>
          ) : (
            !isLargeText && (
              <Icon size={size.icon} color={isMissed ? colors.error : colors.textMuted} />
            )
          )}
          <Text variant="caption" color="textMuted" isTabular>
            {formatDate(call.startedAt, 'time')}
          </Text>
        </>
      }
      onPress={() =>
        target.kind === 'app'
          ? router.push(`/chats/${target.chatId}`)
          : onSelectNumber(target.phoneNumber)
      }
    />
  );
}
