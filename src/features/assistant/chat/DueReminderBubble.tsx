import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MessageBubble } from '@/components/MessageBubble';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';

import { describeRemindAt, getPaymentRoute } from '../reminders/presentation';
import { remindersQuery, useReminderActionMutation } from '../reminders/queries';
import { useBillerCurrency } from '../reminders/useBillerCurrency';
import { bubbleStyles } from './bubbleStyles';
import { EventCard } from './EventCard';

const SNOOZE_DURATIONS: Schemas['SnoozeDuration'][] = ['hour', 'tomorrow'];

export function DueReminderBubble({ reminderId, remindAt, event }: Schemas['DueReminder']) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reminder = useQuery(remindersQuery).data?.find(({ id }) => id === reminderId);
  const { currency: billerCurrency } = useBillerCurrency(reminder?.event.savedBillerId);
  const mutation = useReminderActionMutation(reminderId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // After a snooze, only the reminder's latest message has actions.
  const hasActions = reminder?.status === 'sent' && reminder.remindAt === remindAt;
  const paymentRoute = reminder && getPaymentRoute(reminder.event, billerCurrency);

  return (
    <MessageBubble isOwn={false} style={bubbleStyles.wideBubble}>
      <Text>{t(`assistant.due.${event.kind}`)}</Text>
      <EventCard event={hasActions ? reminder.event : event} />
      <ErrorBanner error={mutation.error} />
      {hasActions && (
        <View style={bubbleStyles.actions}>
          <Button
            isSmall
            variant="secondary"
            label={t('reminders.dismiss')}
            isDisabled={mutation.isPending}
            onPress={() => mutation.mutate('dismiss')}
            style={bubbleStyles.action}
          />
          <Button
            isSmall
            variant="secondary"
            label={t('reminders.snooze')}
            isDisabled={mutation.isPending}
            onPress={() => setIsPickerOpen(true)}
            style={bubbleStyles.action}
          />
          {paymentRoute ? (
            <Button
              isSmall
              label={t('reminders.pay')}
              onPress={() => router.push(paymentRoute)}
              style={bubbleStyles.action}
            />
          ) : null}
        </View>
      )}
      {reminder && reminder.status !== 'sent' && (
        <Text variant="caption" color="textMuted">
          {reminder.status === 'dismissed'
            ? t('reminders.dismissed')
            : t('reminders.snoozed', {
                remindAt: describeRemindAt(reminder.remindAt, t, formatter),
              })}
        </Text>
      )}
      <PickerSheet
        title={t('reminders.snoozeTitle')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={undefined}
        options={SNOOZE_DURATIONS.map((value) => ({
          value,
          title: t(`reminders.snoozeDurations.${value}`),
        }))}
        onSelect={(duration) => mutation.mutate(duration)}
      />
    </MessageBubble>
  );
}
