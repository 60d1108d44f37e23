import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import { useTheme } from '@/theme';

/** Replaces the root layout after a render error, so it can rely on none of its providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <ErrorView title={t('shell.crashTitle')} error={error} onRetry={() => void retry()} />
    </View>
  );
}
