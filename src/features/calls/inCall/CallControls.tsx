import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import GripIcon from 'lucide-react-native/icons/grip';
import MicOffIcon from 'lucide-react-native/icons/mic-off';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import PlusIcon from 'lucide-react-native/icons/plus';
import Volume2Icon from 'lucide-react-native/icons/volume-2';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { hasErrorCode } from '@/services/api';
import { useSessionStore } from '@/store/sessionStore';
import { fixedColors, MAX_BAR_FONT_SCALE, radius, size, spacing, useTheme } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';

import { getCallSession, startCall } from '../session/callController';
import { type ActiveCall, dismissCall } from '../session/callStore';

const CONTROL_DIAMETER = 72;
const CONTROL_ICON_SIZE = 28;

export function IncomingCallControls() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <CallControl
        icon={PhoneOffIcon}
        label={t('calls.decline')}
        color="callEnd"
        onPress={() => getCallSession()?.endCall()}
      />
      <CallControl
        icon={PhoneIcon}
        label={t('calls.answer')}
        color="callAccept"
        onPress={() => void getCallSession()?.acceptCall()}
      />
    </View>
  );
}

type RunningProps = {
  call: ActiveCall;
  isKeypadOpen: boolean;
  onKeypadChange: (isOpen: boolean) => void;
};

export function RunningCallControls({ call, isKeypadOpen, onKeypadChange }: RunningProps) {
  const { t } = useTranslation();
  const { isMuted, isSpeakerOn } = call;
  return (
    <View style={styles.row}>
      <CallControl
        icon={MicOffIcon}
        label={t('calls.mute')}
        isOn={isMuted}
        onPress={() => getCallSession()?.setMuted(!isMuted)}
      />
      {call.target.kind === 'pstn' && (
        <CallControl
          icon={GripIcon}
          label={t('calls.sections.keypad')}
          isOn={isKeypadOpen}
          onPress={() => onKeypadChange(!isKeypadOpen)}
        />
      )}
      <CallControl
        icon={Volume2Icon}
        label={t('calls.speaker')}
        isOn={isSpeakerOn}
        onPress={() => getCallSession()?.setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl
        icon={PhoneOffIcon}
        label={t('calls.end')}
        color="callEnd"
        onPress={() => getCallSession()?.endCall()}
      />
    </View>
  );
}

/** Close is on the right, like End, so that a late or repeated tap cannot start a paid call. */
export function EndedCallControls({ call }: { call: ActiveCall }) {
  const { t } = useTranslation();
  // This screen covers the lock screen, and a new call can spend credit.
  const isLocked = useSessionStore((state) => state.isLocked);
  const isDismissing = call.outcome === 'completed' && call.target.kind === 'app';
  return (
    <View style={styles.row}>
      {!isLocked && !isDismissing && <RecoveryControl call={call} />}
      <CallControl icon={XIcon} label={t('common.close')} onPress={() => dismissCall(call.id)} />
    </View>
  );
}

/** Opens the screen that resolves the cause of a failure, or else repeats the call. */
function RecoveryControl({ call: { id, target, outcome, error } }: { call: ActiveCall }) {
  const { t } = useTranslation();

  function openRoute(href: Href) {
    dismissCall(id);
    router.navigate(href);
  }

  function getAction() {
    if (outcome === 'credit_exhausted' || hasErrorCode(error, 'call_credit_insufficient')) {
      const onPress = () => openRoute('/call-credit');
      return { icon: PlusIcon, label: t('calls.credit.add'), onPress };
    }
    if (hasErrorCode(error, 'phone_link_required')) {
      const onPress = () => openRoute('/phone-link');
      return { icon: PlusIcon, label: t('calls.link.title'), onPress };
    }
    return { icon: PhoneIcon, label: t('calls.callAgain'), onPress: () => startCall(target) };
  }

  return <CallControl color="callAccept" {...getAction()} />;
}

type ControlProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: 'callAccept' | 'callEnd';
  /** Makes the control a switch. */
  isOn?: boolean;
};

function CallControl({ icon: Icon, label, onPress, color, isOn }: ControlProps) {
  const { colors } = useTheme();
  const diameter = useIsCompactScreen() ? size.button : CONTROL_DIAMETER;
  const neutralColor = isOn ? colors.text : colors.surfaceMuted;
  const backgroundColor = color ? fixedColors[color] : neutralColor;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPressIn={playKeyHaptic}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon size={CONTROL_ICON_SIZE} color={isOn ? colors.background : fixedColors.white} />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.lg },
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
