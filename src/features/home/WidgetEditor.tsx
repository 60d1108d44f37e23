import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PickerSheet } from '@/components/PickerSheet';
import { SectionHeader } from '@/components/Section';
import { size, spacing, useTheme } from '@/theme';

import type { Widget } from './queries';
import { WidgetEditorCard } from './WidgetEditorCard';
import { WIDGET_STYLES } from './widgetStyles';

const TYPES = Object.keys(WIDGET_STYLES) as Widget['type'][];

export function WidgetEditor({
  widgets,
  onChange,
}: {
  widgets: Widget[];
  onChange: (widgets: Widget[]) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [movedWidget, setMovedWidget] = useState<Widget>();
  const availableTypes = TYPES.filter((type) => !widgets.some((widget) => widget.type === type));
  const listOthers = ({ type }: Widget) => widgets.filter((widget) => widget.type !== type);

  function insertWidget(widget: Widget, index: number) {
    const others = listOthers(widget);
    onChange([...others.slice(0, index), widget, ...others.slice(index)]);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {widgets.length > 0 && (
        <View>
          <SectionHeader title={t('home.editor.current')} />
          <Sortable.Grid
            customHandle
            data={widgets}
            keyExtractor={({ type }) => type}
            rowGap={size.cardGap}
            scrollableRef={scrollRef}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            onDragEnd={({ data }) => onChange(data)}
            renderItem={({ item, index }) => (
              <WidgetEditorCard
                widget={item}
                onSelectColor={(color) => insertWidget({ ...item, color }, index)}
                onMove={() => setMovedWidget(item)}
                onRemove={() => onChange(listOthers(item))}
              />
            )}
          />
        </View>
      )}
      {availableTypes.length > 0 && (
        <View>
          <SectionHeader title={t('home.editor.available')} />
          <ListGroup>
            {availableTypes.map((type) => (
              <ListItem
                key={type}
                title={t(`home.widgets.${type}.name`)}
                subtitle={t(`home.widgets.${type}.description`)}
                leading={<IconBadge icon={WIDGET_STYLES[type].icon} />}
                accessory={<CirclePlusIcon size={size.iconLarge} color={colors.primary} />}
                onPress={() =>
                  insertWidget({ type, color: WIDGET_STYLES[type].defaultColor }, widgets.length)
                }
              />
            ))}
          </ListGroup>
        </View>
      )}
      <PickerSheet
        title={t('home.editor.moveTo')}
        isOpen={movedWidget !== undefined}
        onClose={() => setMovedWidget(undefined)}
        value={movedWidget && String(widgets.indexOf(movedWidget))}
        options={widgets.map((_, index) => ({
          value: String(index),
          title: t('home.editor.position', { position: index + 1 }),
        }))}
        onSelect={(index) => movedWidget && insertWidget(movedWidget, Number(index))}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: size.screenInset, paddingBottom: spacing.lg },
});
