import type { TFunction } from 'i18next';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import WalletIcon from 'lucide-react-native/icons/wallet';

import type { LinkedMethod } from '@/features/methods';
import type { Schemas } from '@/services/api';

import type { CountryRule, FundingDirection } from './queries';

type Channel = Schemas['FundingChannel'];

/** One way to move money. `key` is the linked method's ID, or else the channel. */
export type FundingOption = { key: string; channel: Channel; method?: LinkedMethod };

const CHANNEL_ICONS = {
  card: CreditCardIcon,
  ewallet: WalletIcon,
  bank: LandmarkIcon,
  cash: BanknoteIcon,
};

export function listChannels(rule: CountryRule, direction: FundingDirection): Channel[] {
  return direction === 'topup' ? rule.topUpChannels : rule.cashOutChannels;
}

export function listFundingOptions(channels: Channel[], methods: LinkedMethod[]): FundingOption[] {
  return channels.flatMap((channel): FundingOption[] =>
    channel === 'bank' || channel === 'cash'
      ? [{ key: channel, channel }]
      : methods
          .filter(({ kind, status }) => kind === channel && status === 'active')
          .map((method) => ({ key: method.id, channel, method })),
  );
}

/** Returns undefined where the quickest way forward is to add a card. */
export function findDefaultOption(
  options: FundingOption[],
  channels: Channel[],
  direction: FundingDirection,
) {
  const linkedOption =
    options.find(({ method }) => method?.isDefault) ?? options.find(({ method }) => method);
  const prefersNewCard = direction === 'topup' && channels.includes('card');
  return linkedOption ?? (prefersNewCard ? undefined : options[0]);
}

export function describeOption(
  { channel, method }: FundingOption,
  direction: FundingDirection,
  t: TFunction,
) {
  return {
    icon: CHANNEL_ICONS[channel],
    title: method?.label ?? t(`funding.${direction}.channels.${channel}`),
    subtitle: method?.isDefault
      ? t(`funding.defaultMethod.${method.kind}`)
      : t(`funding.channelHints.${channel}`),
  };
}
