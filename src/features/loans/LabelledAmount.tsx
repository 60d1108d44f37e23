import { View } from 'react-native';

import { AmountDisplay } from '@/components/AmountDisplay';
import { Text } from '@/components/Text';
import type { Money } from '@/services/api';

export function LabelledAmount({ label, ...money }: Money & { label: string }) {
  return (
    <View accessible>
      <Text variant="detail" color="textMuted" align="center">
        {label}
      </Text>
      <AmountDisplay money={money} />
    </View>
  );
}
