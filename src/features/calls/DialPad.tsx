import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useStableCallback } from '@/hooks/useStableCallback';
import { createThemedStyles, fontFamily, radius, size, spacing } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

const KEY_DIAMETER = 70;
const MEDIUM_KEY_DIAMETER = 58;
/** The window height that the Calls tab needs for keys of the full diameter. */
const FULL_KEY_WINDOW_HEIGHT = 810;
const KEY_ROWS = ['123', '456', '789', '*0#'];
const CAPTIONS_BY_DIGIT = ['+', ' ', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** Keys are circles, and flatten to the minimum touch height on a short phone. */
export function useDialKeySize() {
  const { height } = useWindowDimensions();
  if (useIsCompactScreen()) return { width: KEY_DIAMETER, height: size.minTouchTarget };
  const diameter = height < FULL_KEY_WINDOW_HEIGHT ? MEDIUM_KEY_DIAMETER : KEY_DIAMETER;
  return { width: diameter, height: diameter };
}

type KeyProps = { character: string; onKey: (character: string) => void; onLongPress?: () => void };

const DialKey = memo(function DialKey({ character, onKey, onLongPress }: KeyProps) {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const keySize = useDialKeySize();
  const hasCaption = character === '0' ? onLongPress !== undefined : !isCompact;
  return (
    <Touchable
      aria-label={character}
      onPressIn={playKeyHaptic}
      onPress={() => onKey(character)}
      onLongPress={onLongPress}
      style={[styles.cell, styles.key, isCompact && styles.compactKey, keySize]}
    >
      <Text variant="key" allowFontScaling={false}>
        {character}
      </Text>
      {hasCaption && (
        <Text variant="overline" color="textMuted" allowFontScaling={false} style={styles.caption}>
          {CAPTIONS_BY_DIGIT[Number(character)]}
        </Text>
      )}
    </Touchable>
  );
});

type Props = {
  onKey: (character: string) => void;
  /** Called on a long press of zero. */
  onPlus?: () => void;
  /** The three cells of a row below the keys. */
  bottomRow?: [ReactNode, ReactNode, ReactNode];
};

export function DialPad({ onKey, onPlus, bottomRow }: Props) {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const keySize = useDialKeySize();
  const handleKey = useStableCallback(onKey);
  const handlePlus = useStableCallback(onPlus);

  const renderKey = (character: string) => (
    <DialKey
      key={character}
      character={character}
      onKey={handleKey}
      onLongPress={onPlus && character === '0' ? handlePlus : undefined}
    />
  );

  return (
    <View style={isCompact ? styles.compactPad : styles.pad}>
      {KEY_ROWS.map((characters) => (
        <View key={characters} style={styles.row}>
          {Array.from(characters, renderKey)}
        </View>
      ))}
      {bottomRow && (
        <View style={styles.row}>
          {bottomRow.map((cell, index) => (
            <View key={index} style={[styles.cell, keySize]}>
              {cell}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { gap: spacing.md },
  compactPad: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  cell: { alignItems: 'center', justifyContent: 'center' },
  key: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactKey: { flexDirection: 'row' },
  caption: { fontFamily: fontFamily.medium },
}));
