import * as flagModule from 'country-flag-icons/string/1x1';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { CURRENCIES } from '@/config/currencies';
import type { CurrencyCode } from '@/services/api';
import { createThemedStyles, radius, size } from '@/theme';

const FLAGS: Record<string, unknown> = flagModule;

export const Flag = memo(function Flag({
  countryCode,
  diameter = size.tile,
}: {
  countryCode: string;
  diameter?: number;
}) {
  const styles = useStyles();
  const xml = FLAGS[countryCode];
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      {typeof xml === 'string' && <SvgXml xml={xml} width={diameter} height={diameter} />}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
});

export function CurrencyFlag({
  currency,
  diameter,
}: {
  currency: CurrencyCode;
  diameter?: number;
}) {
  return <Flag countryCode={CURRENCIES[currency].flagCode} diameter={diameter} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.surfaceMuted },
  outline: { borderRadius: radius.full, borderWidth: 1, borderColor: colors.shadow },
}));
