import type { LucideIcon } from 'lucide-react-native';

import { IconBadge } from '@/components/IconBadge';
import { ListItem } from '@/components/ListItem';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';

type Props = { icon: LucideIcon; title: string; value?: string; onPress: () => void };

/** A setting with its current value, which moves below the title on a small phone. */
export function SettingListItem({ icon, value, ...itemProps }: Props) {
  const isCompact = useIsCompactScreen();
  return (
    <ListItem
      {...itemProps}
      hasChevron
      leading={<IconBadge icon={icon} />}
      subtitle={isCompact ? value : undefined}
      trailing={
        value && !isCompact ? (
          <Text color="textMuted" numberOfLines={1}>
            {value}
          </Text>
        ) : null
      }
    />
  );
}
