import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import BookUserIcon from 'lucide-react-native/icons/book-user';
import DeleteIcon from 'lucide-react-native/icons/delete';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { useContactNumberPicker } from '@/features/recipients';
import { useProfile } from '@/hooks/useProfile';
import type { Schemas } from '@/services/api';
import { showToast } from '@/store/toastStore';
import { fixedColors, radius, size, spacing, useTheme } from '@/theme';
import { playKeyHaptic } from '@/utils/haptics';
import { formatPhoneNumber } from '@/utils/phone';

import { DialPad, useDialKeySize } from '../DialPad';
import { extractDialledCharacters, MAX_DIALLED_LENGTH } from './dialledNumber';
import { DiallerStatus } from './DiallerStatus';
import { useDialler } from './useDialler';

type Props = { characters: string; onChange: Dispatch<SetStateAction<string>> };

export function Dialler({ characters, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { homeCountry } = useProfile();
  const keySize = useDialKeySize();
  const dialler = useDialler(characters, onChange);
  const { pickContactNumber, feedback } = useContactNumberPicker(onChange);

  function editText(text: string) {
    const isPaste = Math.abs(text.length - dialler.number.formattedText.length) !== 1;
    onChange(
      isPaste
        ? extractDialledCharacters(text, homeCountry)
        : text.replace(/[^\d+*#]/g, '').slice(0, MAX_DIALLED_LENGTH),
    );
  }

  async function pasteNumber() {
    const pastedCharacters = extractDialledCharacters(
      await Clipboard.getStringAsync().catch(() => ''),
      homeCountry,
    );
    if (pastedCharacters) onChange(pastedCharacters);
    else showToast(t('calls.dialler.nothingToPaste'));
  }

  const contactsButton = (
    <Touchable
      aria-label={t('calls.dialler.contacts')}
      onPress={pickContactNumber}
      style={[styles.button, keySize]}
    >
      <BookUserIcon size={size.iconLarge} color={colors.textMuted} />
    </Touchable>
  );
  const callButton = (
    <Touchable
      aria-label={t('calls.call')}
      onPress={dialler.dialNumber}
      style={[styles.button, styles.callButton, keySize]}
    >
      <PhoneIcon size={size.iconLarge} color={fixedColors.white} />
    </Touchable>
  );
  const deleteButton = characters !== '' && (
    <Touchable
      aria-label={t('common.deleteDigit')}
      onPressIn={playKeyHaptic}
      onPress={() => onChange((current) => current.slice(0, -1))}
      onLongPress={() => onChange('')}
      style={[styles.button, keySize]}
    >
      <DeleteIcon size={size.iconLarge} color={colors.textMuted} />
    </Touchable>
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {feedback}
      <View style={styles.display}>
        <AmountField
          label={t('common.phoneNumber')}
          placeholder={t('calls.dialler.placeholder')}
          variant={characters ? 'amountInput' : 'heading'}
          align="center"
          inputMode="tel"
          value={dialler.number.formattedText}
          onChangeText={editText}
        />
        <DiallerStatus dialler={dialler} onPaste={() => void pasteNumber()} />
      </View>
      <DialPad
        onKey={(character) =>
          onChange((current) => (current + character).slice(0, MAX_DIALLED_LENGTH))
        }
        onPlus={() => onChange((current) => `+${current.replace(/^\+/, '')}`)}
        bottomRow={[contactsButton, callButton, deleteButton]}
      />
      <View style={styles.callerId}>
        {dialler.account && <CallerIdButton phoneLink={dialler.account.phoneLink} />}
      </View>
    </ScrollView>
  );
}

function CallerIdButton({ phoneLink }: { phoneLink: Schemas['PhoneLink'] | undefined }) {
  const { t } = useTranslation();
  const openPhoneLink = () => router.push('/phone-link');
  if (!phoneLink) return <TextButton label={t('calls.link.title')} onPress={openPhoneLink} />;
  return (
    <Touchable onPress={openPhoneLink} style={styles.callerId}>
      <Text variant="caption" color="textMuted" align="center" style={styles.callerIdText}>
        {t('calls.dialler.callerId', { number: formatPhoneNumber(phoneLink.phoneNumber) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: size.screenInset },
  display: { flexGrow: 1, justifyContent: 'center' },
  button: { alignItems: 'center', justifyContent: 'center' },
  callButton: { borderRadius: radius.full, backgroundColor: fixedColors.callAccept },
  callerId: { minHeight: size.minTouchTarget, justifyContent: 'center' },
  callerIdText: { paddingVertical: spacing.sm },
});
