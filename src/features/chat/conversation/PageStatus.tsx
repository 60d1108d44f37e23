import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { TextButton } from '@/components/TextButton';
import { size } from '@/theme';

/** Shows the state of a page request. Both states have one height, so the scroll offset is stable. */
export function PageStatus({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      {error ? <TextButton label={t('chat.pageFailed')} onPress={onRetry} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: size.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: size.screenInset,
  },
});
