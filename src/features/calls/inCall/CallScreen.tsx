import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { emitEvent } from '@/services/realtime';
import { size, spacing } from '@/theme';

import { DialPad } from '../DialPad';
import { formatCallDestination, getTargetName } from '../presentation';
import { type ActiveCall, dismissCall, updateActiveCall } from '../session/callStore';
import { CallAvatar } from './CallAvatar';
import { EndedCallControls, IncomingCallControls, RunningCallControls } from './CallControls';
import { CallOutcomeDetails, MicrophoneDeniedBanner } from './CallOutcomeDetails';
import { useCallStatus } from './useCallStatus';

const MAX_SHOWN_DIGIT_COUNT = 14;

export function CallScreen({ call }: { call: ActiveCall }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { statusText, isTimerShown, creditWarning } = useCallStatus(call);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [sentDigits, setSentDigits] = useState('');
  const isRunning = !call.outcome && call.phase !== 'incoming';
  const hasKeypad = isKeypadOpen && isRunning;
  const { record } = call;

  function leaveScreen() {
    if (call.outcome) dismissCall(call.id);
    else if (isRunning) updateActiveCall(call.id, { isMinimized: true });
  }
  useHardwareBack(true, leaveScreen);
  useAnnouncement(isTimerShown ? undefined : statusText);
  useEffect(() => Keyboard.dismiss(), []);

  function addCredit() {
    leaveScreen();
    router.navigate('/call-credit');
  }

  function sendDigit(digit: string) {
    emitEvent('call:dtmf', { callId: call.id, digit });
    setSentDigits((current) => (current + digit).slice(-MAX_SHOWN_DIGIT_COUNT));
  }

  function renderControls() {
    if (call.outcome) return <EndedCallControls call={call} />;
    if (!isRunning) return <IncomingCallControls />;
    return (
      <RunningCallControls
        call={call}
        isKeypadOpen={isKeypadOpen}
        onKeypadChange={setIsKeypadOpen}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      {isRunning && (
        <IconButton icon={ChevronDownIcon} label={t('calls.minimize')} onPress={leaveScreen} />
      )}
    </View>
  );
  return (
    <View role="dialog" aria-modal aria-label={t('calls.voiceCall')} style={styles.screen}>
      <StatusBar style="light" />
      <Screen header={header} footer={renderControls()}>
        {!hasKeypad && (
          <CallAvatar target={call.target} isPulsing={!call.outcome && !isTimerShown} />
        )}
        <View style={styles.title}>
          <Text role="heading" variant="screenTitle" align="center" numberOfLines={3}>
            {(hasKeypad && sentDigits) || getTargetName(call.target, t)}
          </Text>
          <Text variant="input" color="textMuted" align="center" isTabular>
            {statusText}
          </Text>
          {record?.minutePrice && isRunning && !hasKeypad && (
            <Text variant="caption" color="textMuted" align="center">
              {`${formatCallDestination(record, t)} · ${t('calls.perMinute', { price: formatMoney(record.minutePrice) })}`}
            </Text>
          )}
        </View>
        {creditWarning && (
          <Banner
            message={creditWarning}
            action={{ label: t('calls.credit.add'), onPress: addCredit }}
          />
        )}
        {call.isMicrophoneDenied && <MicrophoneDeniedBanner />}
        {call.outcome && <CallOutcomeDetails call={call} />}
        {hasKeypad && (
          <View style={styles.keypad}>
            <DialPad onKey={sendDigit} />
          </View>
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: size.button,
    justifyContent: 'flex-end',
    paddingHorizontal: size.screenInset,
  },
  title: { gap: spacing.xs, marginBottom: spacing.sm },
  keypad: { flexGrow: 1, justifyContent: 'center' },
});
