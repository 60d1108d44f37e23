import CopyIcon from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { UserAvatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useProfile } from '@/hooks/useProfile';
import { getAdapters } from '@/services/adapters';
import { fixedColors, radius, size, spacing } from '@/theme';
import { createPersonalLink } from '@/utils/handle';

const CODE_WIDTH = 232;

export function PersonalQrCodeScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const copyText = useCopyText();
  const isCompact = useIsCompactScreen();
  const { handle } = profile;
  const link = createPersonalLink(handle);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('transfers.qrTitle')}
          actions={
            <IconButton
              icon={CopyIcon}
              label={t('transfers.copyHandle')}
              onPress={() => copyText(`@${handle}`)}
            />
          }
        />
      }
      footer={
        <Button
          icon={ShareIcon}
          label={t('common.share')}
          onPress={() =>
            void getAdapters().systemUi.shareText(t('transfers.shareMessage', { handle, link }))
          }
        />
      }
    >
      <View style={styles.content}>
        <Card style={styles.card}>
          {!isCompact && <UserAvatar user={profile} diameter={size.button} />}
          <View>
            <Text variant="heading" align="center">
              {profile.displayName}
            </Text>
            <Text color="textMuted" align="center">
              @{handle}
            </Text>
          </View>
          <View
            accessible
            role="img"
            aria-label={t('transfers.qrLabel', { handle })}
            style={styles.code}
          >
            <QRCode
              value={link}
              size={CODE_WIDTH}
              quietZone={spacing.xxl}
              color={fixedColors.ink}
              backgroundColor={fixedColors.white}
            />
          </View>
        </Card>
        <Text color="textMuted" align="center">
          {t('transfers.qrMessage')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  card: { alignItems: 'center', paddingTop: spacing.xxl, borderRadius: radius.sheet },
  code: { overflow: 'hidden', borderRadius: radius.card },
});
