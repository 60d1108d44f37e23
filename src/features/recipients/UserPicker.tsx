import BookUserIcon from 'lucide-react-native/icons/book-user';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import UserSearchIcon from 'lucide-react-native/icons/user-search';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/Banner';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListSkeleton } from '@/components/ListSkeleton';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { UserListItem } from '@/components/UserListItem';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas, UserSummary } from '@/services/api';
import { formatPhoneNumber } from '@/utils/phone';
import { foldText } from '@/utils/text';

import { parseUserLookup } from './parseUserLookup';
import { useRecentRecipientsQuery, useUserLookupMutation } from './queries';
import { useContactNumberPicker } from './useContactNumberPicker';

type Props = {
  onSelect: (user: UserSummary) => void;
  /** A handle from a link or a QR code, looked up at once. */
  initialHandle?: string;
  onScan?: () => void;
  /** Listed before the recipients of recent transfers. */
  suggestedUsers?: UserSummary[];
  hiddenUserIds?: string[];
};

/** Finds another user by recent transfer, handle, phone number or phone-book contact. */
export function UserPicker({
  onSelect,
  initialHandle,
  onScan,
  suggestedUsers = [],
  hiddenUserIds = [],
}: Props) {
  const { t } = useTranslation();
  const profile = useProfile();
  const [searchText, setSearchText] = useState(initialHandle ?? '');
  const isOnline = useIsOnline();
  const recentQuery = useRecentRecipientsQuery();
  const lookup = useUserLookupMutation();
  const { pickContactNumber, feedback } = useContactNumberPicker((phone) => findUser({ phone }));
  const typedLookup = parseUserLookup(searchText, profile.homeCountry);

  function findUser(request: Schemas['UserLookup'] | undefined) {
    if (!request) return;
    lookup.mutate(request, {
      onSuccess: (user) => {
        if (user.id !== profile.id) onSelect(user);
      },
    });
  }

  const findInitialUser = useEffectEvent(() => findUser(typedLookup));
  useEffect(() => findInitialUser(), []);

  const knownUsers = [...suggestedUsers, ...(recentQuery.data ?? []).map(({ user }) => user)];
  const recentUsers = [...new Map(knownUsers.map((user) => [user.id, user])).values()]
    .filter(({ id }) => !hiddenUserIds.includes(id))
    .filter((user) =>
      foldText(`${user.displayName} @${user.handle}`).includes(foldText(searchText)),
    );
  const isListed = recentUsers.some(({ handle }) => handle === typedLookup?.handle);
  const hasNoResult = !typedLookup && recentUsers.length === 0 && !recentQuery.isLoading;

  return (
    <>
      <SearchField
        label={t('recipients.search')}
        value={searchText}
        onChangeText={(text) => {
          lookup.reset();
          setSearchText(text);
        }}
        onSubmitEditing={() => findUser(typedLookup)}
        hint={hasNoResult ? t('recipients.searchHint') : undefined}
      />
      {isOnline ? (
        <ErrorBanner error={lookup.error} />
      ) : (
        <Banner icon={WifiOffIcon} message={t('recipients.offline')} />
      )}
      {lookup.data?.id === profile.id && <Banner message={t('recipients.self')} />}
      {feedback}
      <ListGroup>
        {typedLookup && !isListed && (
          <ListItem
            title={t('recipients.find', {
              query: typedLookup.phone
                ? formatPhoneNumber(typedLookup.phone)
                : `@${typedLookup.handle}`,
            })}
            subtitle={t('recipients.findHint')}
            leading={<IconBadge icon={UserSearchIcon} />}
            accessory={lookup.isPending && <Spinner />}
            onPress={() => findUser(typedLookup)}
          />
        )}
        {!searchText && (
          <ListItem
            hasChevron
            title={t('recipients.contacts')}
            leading={<IconBadge icon={BookUserIcon} />}
            accessory={lookup.isPending && <Spinner />}
            onPress={pickContactNumber}
          />
        )}
        {!searchText && onScan && (
          <ListItem
            hasChevron
            title={t('recipients.scan')}
            leading={<IconBadge icon={ScanLineIcon} />}
            onPress={onScan}
          />
        )}
      </ListGroup>
      {recentQuery.isLoading && <ListSkeleton rowCount={3} />}
      {recentQuery.isLoadingError && (
        <Banner
          message={t('recipients.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void recentQuery.refetch() }}
        />
      )}
      {recentUsers.length > 0 && (
        <Section title={t('recipients.recent')}>
          <ListGroup>
            {recentUsers.map((user) => (
              <UserListItem key={user.id} user={user} onPress={() => onSelect(user)} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
