import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Flag } from '@/components/Flag';
import { SkeletonBlock } from '@/components/ListSkeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCopyText } from '@/hooks/useCopyText';
import { useProfile } from '@/hooks/useProfile';
import { fixedColors, radius, size, spacing } from '@/theme';

import { buildUsAddress, formatUsAddress, formatUsLocality, type UsAddress } from './addresses';
import { openHomeAddressForm } from './navigation';
import { shippingAddressQuery } from './queries';

const SKELETON_HEIGHT = 184;
const [, BRAND_DARK_COLOR] = fixedColors.brandGradient;

/** `isErrorHidden` is for a screen that already shows an error with a retry. */
export function UsAddressCard({ isErrorHidden }: { isErrorHidden: boolean }) {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { data: shippingAddress, isFetching, isPaused, refetch } = useQuery(shippingAddressQuery);

  if (!shippingAddress && isFetching)
    return <SkeletonBlock width="100%" height={SKELETON_HEIGHT} />;
  if (!shippingAddress && (isPaused || isErrorHidden)) return null;
  if (!shippingAddress) {
    const retryAction = { label: t('common.tryAgain'), onPress: () => void refetch() };
    return <Banner message={t('parcels.usAddress.loadFailed')} action={retryAction} />;
  }
  const address = buildUsAddress(displayName, shippingAddress);
  if (!address) return <Banner message={t('parcels.usAddress.unavailable')} />;
  return <AddressPanel address={address} homeCity={shippingAddress.homeAddress?.city} />;
}

function AddressPanel({ address, homeCity }: { address: UsAddress; homeCity?: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const openUsAddress = () => router.push('/us-address');
  return (
    <LinearGradient
      colors={fixedColors.brandGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      <Touchable accessibilityHint={t('parcels.usAddress.open')} onPress={openUsAddress}>
        <View style={styles.titleRow}>
          <Text variant="overline" style={styles.text}>
            {t('parcels.usAddress.title')}
          </Text>
          <View style={styles.chevron}>
            <ChevronRightIcon size={size.iconSmall} color={fixedColors.white} />
          </View>
          <Flag countryCode="US" diameter={size.iconLarge} />
        </View>
        <Text variant="button" style={styles.line}>
          {address.name}
        </Text>
        {/* Separate texts wrap before the suite code instead of at its hyphen. */}
        <View style={styles.streetRow}>
          <Text variant="input" style={styles.line}>{`${address.street},`}</Text>
          <Text variant="input" style={styles.line}>
            {address.suite}
          </Text>
        </View>
        <Text variant="input" style={styles.line}>
          {formatUsLocality(address)}
        </Text>
      </Touchable>
      <View style={styles.actions}>
        <Touchable onPress={() => copyText(formatUsAddress(address))} style={styles.target}>
          <View style={[styles.pill, styles.copyPill]}>
            <CopyIcon size={size.iconSmall} color={BRAND_DARK_COLOR} />
            <Text variant="label" style={styles.copyLabel}>
              {t('parcels.usAddress.copy')}
            </Text>
          </View>
        </Touchable>
        <Touchable onPress={openHomeAddressForm} style={styles.target}>
          <View style={styles.pill}>
            <Text variant="label" numberOfLines={1} style={styles.text}>
              {homeCity
                ? t('parcels.usAddress.deliversTo', { city: homeCity })
                : t('parcels.homeAddress.set')}
            </Text>
          </View>
        </Touchable>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  chevron: { flexGrow: 1 },
  text: { flexShrink: 1, color: fixedColors.white },
  line: { lineHeight: spacing.xxl, color: fixedColors.white },
  streetRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: {
    minHeight: size.minTouchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: `${fixedColors.white}1F`,
  },
  copyPill: { backgroundColor: fixedColors.white },
  copyLabel: { flexShrink: 1, color: BRAND_DARK_COLOR },
});
