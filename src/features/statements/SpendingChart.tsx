import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import type { CurrencyCode, Schemas } from '@/services/api';
import { MAX_BAR_FONT_SCALE, spacing, useTheme } from '@/theme';

const CHART_HEIGHT = 132;
const BAR_GAP = spacing.md;

type Props = {
  currency: CurrencyCode;
  months: Schemas['MonthlySpending'][];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** One bar per month. The library's bars have no accessible name, so labelled buttons cover them. */
export function SpendingChart({ currency, months, selectedIndex, onSelect }: Props) {
  const { formatDate, formatMoney } = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={styles.chart}>
          {width > 0 && (
            <BarChart
              data={months.map(({ totalMinor }, index) => ({
                value: totalMinor,
                frontColor: index === selectedIndex ? colors.primary : colors.border,
              }))}
              maxValue={Math.max(1, ...months.map(({ totalMinor }) => totalMinor))}
              width={width}
              height={CHART_HEIGHT}
              minHeight={spacing.xs}
              barWidth={width / months.length - BAR_GAP}
              barBorderRadius={spacing.sm}
              spacing={BAR_GAP}
              initialSpacing={0}
              endSpacing={0}
              xAxisThickness={0}
              yAxisThickness={0}
              yAxisLabelWidth={0}
              hideYAxisText
              hideRules
              disableScroll
              disablePress
            />
          )}
        </View>
        <View style={styles.columns}>
          {months.map(({ month, totalMinor }, index) => (
            <Touchable
              key={month}
              aria-label={`${formatDate(month, 'monthYear')}: ${formatMoney({ currency, amountMinor: totalMinor })}`}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <Text
                variant={index === selectedIndex ? 'label' : 'detail'}
                color={index === selectedIndex ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatDate(month, 'month')}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: BAR_GAP / 2 },
  chart: { ...StyleSheet.absoluteFill, left: BAR_GAP / 2, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: CHART_HEIGHT + spacing.xl },
});
