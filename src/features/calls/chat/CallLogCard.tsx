import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { type ChatMessage, isChatWritable, type MessageCardProps } from '@/features/chat';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schemas } from '@/services/api';
import { spacing } from '@/theme';

import { describeFinishedCall } from '../presentation';
import { useCallUser } from './useCallUser';

export function describeCallLog(message: ChatMessage, isOwn: boolean, t: TFunction) {
  const log = message.payload as Schemas['CallLog'];
  return describeFinishedCall({ ...log, direction: isOwn ? 'outgoing' : 'incoming' }, t);
}

export function CallLogCard({ message, chat, isOwn }: MessageCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { peer } = chat;
  const callUser = useCallUser(chat.id);
  const { icon, isMissed, text } = describeCallLog(message, isOwn, t);
  const time = formatDate(message.sentAt, 'time');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={isMissed ? 'error' : 'primary'} />
        <View style={styles.text}>
          <Text variant="rowTitle">{isMissed ? text : t('calls.voiceCall')}</Text>
          <Text variant="caption" color="textMuted">
            {isMissed ? time : `${text} · ${time}`}
          </Text>
        </View>
      </View>
      {isMissed && peer && isChatWritable(chat) && (
        <Button
          isSmall
          variant="secondary"
          label={t('calls.callBack')}
          onPress={() => callUser(peer)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
