import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { queryClient } from '@/services/queryClient';
import { useTheme } from '@/theme';

/** Returns the pull-to-refresh control of a scroll view. It refetches every query in use. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refetchQueries()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
