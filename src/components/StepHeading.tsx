import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';

import { Text } from './Text';

/** The title and explanation at the top of one step of a flow. */
export function StepHeading({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompactScreen();
  return (
    <View style={[styles.heading, !isCompact && styles.padded]}>
      <Text role="heading" variant={isCompact ? 'heading' : 'screenTitle'}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  padded: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
