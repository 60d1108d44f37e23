import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '@/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = ComponentProps<typeof TextField> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon={SearchIcon}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      trailing={
        props.value !== '' && (
          <IconButton
            isPlain
            icon={XIcon}
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
