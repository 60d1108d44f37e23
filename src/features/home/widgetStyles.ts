import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import PackageIcon from 'lucide-react-native/icons/package';
import PhoneIcon from 'lucide-react-native/icons/phone';
import WalletIcon from 'lucide-react-native/icons/wallet';

import type { ColorName } from '@/theme';

import type { Widget } from './queries';

export const WIDGET_STYLES: Record<
  Widget['type'],
  { icon: LucideIcon; defaultColor: Widget['color']; isHalfWidth?: boolean }
> = {
  balances: { icon: WalletIcon, defaultColor: 'blue' },
  events: { icon: CalendarIcon, defaultColor: 'amber', isHalfWidth: true },
  parcels: { icon: PackageIcon, defaultColor: 'grey' },
  transfers: { icon: ArrowLeftRightIcon, defaultColor: 'grey' },
  call_credit: { icon: PhoneIcon, defaultColor: 'green', isHalfWidth: true },
};

export const TAG_COLORS: Record<Widget['color'], ColorName> = {
  red: 'tagRed',
  amber: 'tagAmber',
  green: 'tagGreen',
  blue: 'tagBlue',
  grey: 'tagGrey',
};
