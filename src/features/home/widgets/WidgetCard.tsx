import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size, spacing, useTheme } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

import type { Widget } from '../queries';
import { TAG_COLORS, WIDGET_STYLES } from '../widgetStyles';

/** Two half-width widgets share a row only if each gets this width at the normal text size. */
const MIN_HALF_WIDTH = 150;

type Props<Data> = {
  widget: Widget;
  route: string;
  query: { data: Data | undefined; isError: boolean; isPaused: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** The frame of a widget, with its loading, offline and error states. The whole card is one button. */
export function WidgetCard<Data>({ widget: { type, color }, route, query, children }: Props<Data>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon: Icon, isHalfWidth } = WIDGET_STYLES[type];
  const hasFailed = query.data === undefined && query.isError;

  function renderContent() {
    if (query.data !== undefined) return children(query.data);
    if (query.isPaused) return <WidgetMessage message={t('common.offlineMessage')} />;
    if (hasFailed)
      return (
        <WidgetMessage
          message={t(`home.widgets.${type}.loadFailed`)}
          actionLabel={t('common.tryAgain')}
        />
      );
    return (
      <>
        <SkeletonBlock width="70%" height={spacing.xl} />
        <SkeletonBlock width="45%" height={spacing.lg} />
      </>
    );
  }

  return (
    <Touchable
      onPress={() => (hasFailed ? query.refetch() : router.navigate(route))}
      onLongPress={() => {
        playKeyHaptic();
        router.push('/widgets');
      }}
      style={[styles.cell, isHalfWidth && { flexBasis: MIN_HALF_WIDTH * fontScale }]}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View
            role="img"
            aria-label={t(`home.colors.${color}`)}
            style={[styles.tag, { backgroundColor: colors[TAG_COLORS[color]] }]}
          >
            <Icon size={size.iconSmall} color={colors.onPrimary} />
          </View>
          <Text variant="overline" color="textMuted" style={styles.title}>
            {t(`home.widgets.${type}.title`)}
          </Text>
        </View>
        {renderContent()}
      </Card>
    </Touchable>
  );
}

/** `actionLabel` names what pressing the widget does. */
export function WidgetMessage({ message, actionLabel }: { message: string; actionLabel?: string }) {
  return (
    <View style={styles.message}>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
      {actionLabel ? (
        <Text variant="label" color="primary">
          {actionLabel}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '100%', flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tag: { padding: spacing.xs, borderRadius: spacing.sm },
  title: { flex: 1 },
  message: { gap: spacing.xs },
});
