import { router, useLocalSearchParams } from 'expo-router';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useProfile';
import { size, useTheme } from '@/theme';

import { CallHistoryList } from './CallHistoryList';
import { CallRateList } from './CallRateList';
import { extractDialledCharacters } from './dialler/dialledNumber';
import { Dialler } from './dialler/Dialler';
import { useCallAccountQuery } from './queries';

const SECTIONS = ['keypad', 'recent', 'rates'] as const;

export function CallsScreen() {
  const { t } = useTranslation();
  const { homeCountry } = useProfile();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('keypad');
  const [characters, setCharacters] = useState('');

  function showOnKeypad(text: string) {
    setCharacters(extractDialledCharacters(text, homeCountry));
    setSection('keypad');
  }

  // The parameter fills the keypad once and is then cleared, so that the same link works again.
  const { number } = useLocalSearchParams<{ number?: string }>();
  const [appliedNumber, setAppliedNumber] = useState<string>();
  if (number !== appliedNumber && !Array.isArray(number)) {
    setAppliedNumber(number);
    if (number) showOnKeypad(number);
  }
  useEffect(() => {
    if (number) router.setParams({ number: undefined });
  }, [number]);

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('shell.tabs.calls')} actions={<CreditChip />}>
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`calls.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </TabHeader>
      }
    >
      {section === 'keypad' && <Dialler characters={characters} onChange={setCharacters} />}
      {section === 'recent' && <CallHistoryList onSelectNumber={showOnKeypad} />}
      {section === 'rates' && <CallRateList onSelect={showOnKeypad} />}
    </Screen>
  );
}

function CreditChip() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { colors } = useTheme();
  const { data: account } = useCallAccountQuery();
  const isLargeText = useIsLargeText();
  const amount = account && formatMoney(account.credit);
  const label = amount ? t('calls.credit.chip', { amount }) : t('calls.credit.title');
  return (
    <Chip
      label={isLargeText && amount ? amount : label}
      accessibilityLabel={`${label}, ${t('calls.credit.add')}`}
      trailing={<PlusIcon size={size.iconSmall} color={colors.primary} />}
      onPress={() => router.push('/call-credit')}
    />
  );
}
