import { StatusBar } from 'expo-status-bar';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fixedColors, MAX_BAR_FONT_SCALE, size, spacing } from '@/theme';

import { getTargetName } from '../presentation';
import { type ActiveCall, updateActiveCall } from '../session/callStore';
import { useCallStatus } from './useCallStatus';

export const CALL_BAR_HEIGHT = size.minTouchTarget;

/** Shows a minimized call above every screen. A press reopens the call screen. */
export function CallBar({ call }: { call: ActiveCall }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { statusText, creditWarning } = useCallStatus(call);
  const name = getTargetName(call.target, t);
  const Icon = call.isMuted ? MicOffIcon : PhoneIcon;
  const backgroundColor = creditWarning ? fixedColors.callEnd : fixedColors.callAccept;

  return (
    <View style={[styles.bar, { paddingTop: insets.top, backgroundColor }]}>
      <StatusBar style="light" />
      <Touchable
        aria-label={t('calls.returnToCall', { name })}
        accessibilityHint={creditWarning}
        onPress={() => updateActiveCall(call.id, { isMinimized: false })}
        style={styles.row}
      >
        <Icon size={size.iconSmall} color={fixedColors.white} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.text, styles.name]}
        >
          {creditWarning ?? name}
        </Text>
        {!creditWarning && (
          <Text
            variant="label"
            isTabular
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.text}
          >
            {statusText}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  row: {
    height: CALL_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: size.screenInset,
  },
  text: { color: fixedColors.white },
  name: { flex: 1 },
});
