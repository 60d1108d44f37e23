import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

type Props = { completedCount: number; stepCount: number; label: string };

export function ProgressSteps({ completedCount, stepCount, label }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount && styles.completedStep]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  completedStep: { backgroundColor: colors.primary },
}));
