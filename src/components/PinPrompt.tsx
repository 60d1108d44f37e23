import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { spacing } from '@/theme';

import { Logo } from './Logo';
import { Text } from './Text';

/** The heading above a full-screen `PinPad`. */
export function PinPrompt({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.prompt}>
      <Logo width={isCompact ? spacing.page : undefined} />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'screenTitle'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  title: { maxWidth: '100%', marginTop: spacing.sm },
});
