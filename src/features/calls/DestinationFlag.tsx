import GlobeIcon from 'lucide-react-native/icons/globe';

import { Flag } from '@/components/Flag';
import { size, useTheme } from '@/theme';

type Props = { countryCode: string | undefined; diameter?: number };

/** Shows a globe for a destination outside any country, such as a satellite network. */
export function DestinationFlag({ countryCode, diameter = size.tile }: Props) {
  const { colors } = useTheme();
  if (countryCode) return <Flag countryCode={countryCode} diameter={diameter} />;
  return <GlobeIcon size={diameter} strokeWidth={1.25} color={colors.primary} />;
}
