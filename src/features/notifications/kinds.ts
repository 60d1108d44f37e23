import type { LucideIcon } from 'lucide-react-native';
import BellIcon from 'lucide-react-native/icons/bell';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PackageIcon from 'lucide-react-native/icons/package';
import PhoneIcon from 'lucide-react-native/icons/phone';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import WalletIcon from 'lucide-react-native/icons/wallet';

import type { Schemas } from '@/services/api';

export const OPTIONAL_KINDS: Schemas['OptionalNotificationKind'][] = [
  'messages',
  'payments',
  'requests',
  'calls',
  'reminders',
  'parcels',
];

export const KIND_ICONS: Record<Schemas['NotificationKind'], LucideIcon> = {
  messages: MessageCircleIcon,
  payments: WalletIcon,
  requests: HandCoinsIcon,
  calls: PhoneIcon,
  reminders: BellIcon,
  parcels: PackageIcon,
  security: ShieldCheckIcon,
};

export function isNotificationKind(value: unknown): value is Schemas['NotificationKind'] {
  return Object.keys(KIND_ICONS).some((kind) => kind === value);
}
