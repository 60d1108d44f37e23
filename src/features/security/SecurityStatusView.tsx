import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '@/components/ConnectivityBanner';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { QueryView } from '@/components/QueryView';
import type { Schemas } from '@/services/api';
import { spacing } from '@/theme';

import type { useSecurityStatusQuery } from './queries';

const ICON_SIZE = 76;

type Props = {
  query: ReturnType<typeof useSecurityStatusQuery>;
  children: (status: Schemas['SecurityStatus']) => ReactNode;
};

/** The `QueryView` of a screen that presents the security status in an `EmptyView`. */
export function SecurityStatusView({ query, children }: Props) {
  const { t } = useTranslation();
  const skeleton = (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} />
      <SkeletonBlock width="60%" height={spacing.xxl} />
      <SkeletonBlock width="80%" height={spacing.lg} />
    </View>
  );
  return (
    <>
      <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
      <QueryView query={query} errorTitle={t('security.loadFailed')} skeleton={skeleton}>
        {children}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
