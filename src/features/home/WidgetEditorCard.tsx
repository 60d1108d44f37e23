import CheckIcon from 'lucide-react-native/icons/check';
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, spacing, useTheme } from '@/theme';

import type { Widget } from './queries';
import { TAG_COLORS, WIDGET_STYLES } from './widgetStyles';

const COLORS = Object.keys(TAG_COLORS) as Widget['color'][];
const SWATCH_DIAMETER = 28;
const RING_WIDTH = 2;

function ColorOption({
  color,
  isSelected,
  onPress,
}: {
  color: Widget['color'];
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tagColor = colors[TAG_COLORS[color]];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`home.colors.${color}`)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: isSelected ? tagColor : colors.surface }]}>
        <View style={[styles.swatch, { backgroundColor: tagColor }]}>
          {isSelected && <CheckIcon size={size.iconSmall} color={colors.onPrimary} />}
        </View>
      </View>
    </Touchable>
  );
}

type Props = {
  widget: Widget;
  onSelectColor: (color: Widget['color']) => void;
  onMove: () => void;
  onRemove: () => void;
};

export function WidgetEditorCard({ widget, onSelectColor, onMove, onRemove }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`home.widgets.${widget.type}.name`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Sortable.Handle>
          <View role="img" aria-label={t('home.editor.drag', { name })} style={styles.target}>
            <GripVerticalIcon size={size.icon} color={colors.textMuted} />
          </View>
        </Sortable.Handle>
        <Touchable
          aria-label={t('home.editor.move', { name })}
          onPress={onMove}
          style={styles.title}
        >
          <IconBadge icon={WIDGET_STYLES[widget.type].icon} />
          <Text variant="rowTitle" style={styles.name}>
            {name}
          </Text>
        </Touchable>
        <IconButton
          isPlain
          icon={CircleMinusIcon}
          color="textMuted"
          label={t('home.editor.remove', { name })}
          onPress={onRemove}
        />
      </View>
      <View role="radiogroup" aria-label={t('home.editor.color', { name })} style={styles.colors}>
        {COLORS.map((color) => (
          <ColorOption
            key={color}
            color={color}
            isSelected={color === widget.color}
            onPress={() => onSelectColor(color)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: size.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  colors: { flexDirection: 'row', marginLeft: size.minTouchTarget - spacing.sm },
  target: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: radius.full },
  swatch: {
    width: SWATCH_DIAMETER,
    height: SWATCH_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
