import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/theme';
import { foldText } from '@/utils/text';

import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetModal, type SheetState } from './SheetModal';
import { Text } from './Text';

const MAX_UNSEARCHABLE_OPTION_COUNT = 16;

type PickerOption<Value> = { value: Value; title: string; subtitle?: string; leading?: ReactNode };

export type PickerProps<Value> = SheetState & {
  value: Value | undefined;
  onSelect: (value: Value) => void;
};

type Props<Value> = PickerProps<Value> & { title: string; options: PickerOption<Value>[] };

/** Lets the user choose one option. A long list gets a search field. */
export function PickerSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  isOpen,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  const renderOption = ({ value: optionValue, ...itemProps }: PickerOption<Value>) => (
    <ListItem
      key={optionValue}
      {...itemProps}
      isSelected={optionValue === value}
      onPress={() => {
        closeSheet();
        onSelect(optionValue);
      }}
    />
  );

  if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet title={title} isOpen={isOpen} onClose={closeSheet}>
        <ListGroup>{options.map(renderOption)}</ListGroup>
      </Sheet>
    );
  }

  const matchingOptions = searchText
    ? options.filter((option) => foldText(option.title).includes(foldText(searchText)))
    : [
        ...options.filter((option) => option.value === value),
        ...options.filter((option) => option.value !== value),
      ];
  return (
    <SheetModal isFullHeight isOpen={isOpen} onClose={closeSheet}>
      <View role="dialog" aria-modal aria-label={title} style={styles.content}>
        <Text role="heading" variant="headerTitle" align="center">
          {title}
        </Text>
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
        <BottomSheetFlatList
          data={matchingOptions}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          ListEmptyComponent={
            <Text color="textMuted" align="center">
              {t('common.noMatches')}
            </Text>
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: size.screenInset },
});
