import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { PickerSheet } from '@/components/PickerSheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SelectField } from '@/components/SelectField';
import { SwitchListItem } from '@/components/SwitchListItem';
import { Text } from '@/components/Text';

import { CalendarBanner } from './CalendarControls';
import { useCalendarStore } from './calendarStore';
import { connectCalendar, useCalendarConnection } from './useCalendarConnection';

export function CalendarSettingsScreen() {
  const { t } = useTranslation();
  const { isEnabled, calendar, calendars } = useCalendarConnection();
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation'>();
  const closeSheet = () => setOpenSheet(undefined);

  function disconnectCalendar() {
    closeSheet();
    useCalendarStore.setState({ isEnabled: false });
  }

  function handleSwitchChange(shouldEnable: boolean) {
    if (shouldEnable) void connectCalendar();
    else if (calendar) setOpenSheet('confirmation');
    else disconnectCalendar();
  }

  return (
    <Screen header={<ScreenHeader title={t('calendar.title')} />}>
      <CalendarBanner />
      <ListGroup>
        <SwitchListItem
          title={t('calendar.switch')}
          leading={<IconBadge icon={CalendarIcon} />}
          value={isEnabled}
          onValueChange={handleSwitchChange}
        />
      </ListGroup>
      <Text variant="detail" color="textMuted">
        {t('calendar.explanation')}
      </Text>
      {calendar && (
        <SelectField
          label={t('calendar.target')}
          valueText={calendar.title}
          onPress={() => setOpenSheet('picker')}
        />
      )}
      <PickerSheet
        title={t('calendar.target')}
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        value={calendar?.id}
        options={calendars.map(({ id, title, accountName }) => ({
          value: id,
          title,
          subtitle: accountName,
        }))}
        onSelect={(calendarId) => useCalendarStore.setState({ calendarId })}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'confirmation'}
        onClose={closeSheet}
        title={t('calendar.disconnectTitle')}
        message={t('calendar.disconnectMessage')}
        confirmLabel={t('calendar.disconnect')}
        onConfirm={disconnectCalendar}
      />
    </Screen>
  );
}
