import type { LucideIcon } from 'lucide-react-native';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import FlameIcon from 'lucide-react-native/icons/flame';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import TvIcon from 'lucide-react-native/icons/tv';
import WifiIcon from 'lucide-react-native/icons/wifi';
import ZapIcon from 'lucide-react-native/icons/zap';

import type { BillerCategory } from './queries';

export const CATEGORY_ICONS: Record<BillerCategory, LucideIcon> = {
  electricity: ZapIcon,
  water: DropletsIcon,
  mobile: SmartphoneIcon,
  internet: WifiIcon,
  gas: FlameIcon,
  television: TvIcon,
  education: GraduationCapIcon,
  insurance: ShieldCheckIcon,
};

export const BILLER_CATEGORIES = Object.keys(CATEGORY_ICONS) as BillerCategory[];
