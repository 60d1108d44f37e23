import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeftIcon from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRightIcon from 'lucide-react-native/icons/arrow-up-right';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import PackageIcon from 'lucide-react-native/icons/package';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PlusIcon from 'lucide-react-native/icons/plus';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import ShoppingBagIcon from 'lucide-react-native/icons/shopping-bag';
import XIcon from 'lucide-react-native/icons/x';

import type { Transaction } from '@/services/api';
import type { Tone } from '@/theme';
import { getUserName } from '@/utils/userNames';

export const TYPE_ICONS: Record<Transaction['type'], LucideIcon> = {
  transfer_out: ArrowUpRightIcon,
  transfer_in: ArrowDownLeftIcon,
  exchange: ArrowLeftRightIcon,
  purchase: ShoppingBagIcon,
  bill: ReceiptTextIcon,
  topup: PlusIcon,
  cashout: BanknoteIcon,
  loan_disbursal: LandmarkIcon,
  loan_repayment: LandmarkIcon,
  call_credit: PhoneIcon,
  forwarding_fee: PackageIcon,
  refund: RotateCcwIcon,
  chargeback: CreditCardIcon,
};

type DisplayStatus = Transaction['status'] | 'cancelled';

const STATUS_STYLES: Record<DisplayStatus, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'warning', icon: ClockIcon },
  completed: { tone: 'success', icon: CheckIcon },
  failed: { tone: 'error', icon: XIcon },
  reversed: { tone: 'neutral', icon: RotateCcwIcon },
  cancelled: { tone: 'neutral', icon: XIcon },
};

export function describeStatus({ status, failureCode }: Transaction, t: TFunction) {
  const displayStatus = failureCode === 'provider_cancelled' ? 'cancelled' : status;
  return { ...STATUS_STYLES[displayStatus], label: t(`transactions.statuses.${displayStatus}`) };
}

export function getTransactionTitle(transaction: Transaction, t: TFunction): string {
  const { type, conversion, counterparty, title } = transaction;
  if (type === 'exchange' && conversion) {
    return t('transactions.exchangeTitle', {
      source: conversion.source.currency,
      target: conversion.target.currency,
    });
  }
  if (counterparty) return getUserName(counterparty, t);
  return title ?? t(`transactions.types.${type}`);
}
