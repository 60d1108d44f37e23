import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';

type Props = { cancelLabel: string; onCancel: () => void; children: ReactNode };

/** Shows the message that is being answered or edited, with a button that cancels that. */
export function ComposerQuote({ cancelLabel, onCancel, children }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>{children}</View>
      <IconButton isPlain icon={XIcon} color="textMuted" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
