import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import { spacing, useTheme } from '@/theme';

const PLOT_HEIGHT = 56;
/** Leaves room above the highest total for the curve and the last point. */
const TOP_PERCENT = 125;
const POINT_RADIUS = spacing.xs;
const FILL_OPACITY = 0.12;
/** The lowest total is drawn at this share of the height, so that the line clears the bottom edge. */
const BASELINE_PERCENT = 20;

function scaleToPercent(totalsMinor: number[]): number[] {
  const minimum = Math.min(...totalsMinor);
  const range = Math.max(...totalsMinor) - minimum;
  return totalsMinor.map(
    (total) =>
      BASELINE_PERCENT + (100 - BASELINE_PERCENT) * (range === 0 ? 0.5 : (total - minimum) / range),
  );
}

type Props = { totalsMinor: number[] | undefined; label: string };

export const BalanceChart = memo(function BalanceChart({ totalsMinor = [], label }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = totalsMinor.length - 1;
  return (
    <View
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && lastIndex > 0 && (
        <LineChart
          areaChart
          curved
          // The default cubic curve overshoots, and shows totals that never existed.
          curveType={CurveType.QUADRATIC}
          disableScroll
          hideAxesAndRules
          hideYAxisText
          data={scaleToPercent(totalsMinor).map((value, index) => ({
            value,
            hideDataPoint: index !== lastIndex,
          }))}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={TOP_PERCENT}
          spacing={(width - POINT_RADIUS) / lastIndex}
          initialSpacing={0}
          endSpacing={0}
          xAxisThickness={0}
          yAxisThickness={0}
          xAxisLabelsHeight={0}
          yAxisLabelWidth={0}
          color={colors.primary}
          dataPointsColor={colors.primary}
          dataPointsRadius={POINT_RADIUS}
          startFillColor={colors.primary}
          endFillColor={colors.primary}
          startOpacity={FILL_OPACITY}
          endOpacity={FILL_OPACITY}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
});
