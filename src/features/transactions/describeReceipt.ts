import type { TFunction } from 'i18next';

import type { Detail } from '@/components/DetailList';
import type { Formatter } from '@/i18n/formatter';
import type { ApiErrorCode, Money, Transaction } from '@/services/api';
import { getUserFirstName, isClosedUser } from '@/utils/userNames';

import { describeStatus, getTransactionTitle } from './presentation';

/** The types whose title, such as a card's name, does not identify the kind of transaction. */
const PREFIXED_TYPES: Transaction['type'][] = ['topup', 'cashout', 'chargeback', 'exchange'];

type Receipt = {
  headline: string;
  amount: Money;
  /** Why the transaction failed. */
  failureMessage: string | undefined;
  priceDetails: Detail[];
  summaryDetails: Detail[];
};

function getHeadline(transaction: Transaction, t: TFunction): string {
  const { type, status, counterparty } = transaction;
  const name = counterparty ? getUserFirstName(counterparty, t) : '';
  if (type === 'transfer_in') return t('transactions.receipt.receivedFrom', { name });
  if (type === 'transfer_out') {
    return t(`transactions.receipt.${status === 'failed' ? 'notSentTo' : 'sentTo'}`, { name });
  }
  const title = getTransactionTitle(transaction, t);
  const typeLabel = t(`transactions.types.${type}`);
  return PREFIXED_TYPES.includes(type) && title !== typeLabel ? `${typeLabel} · ${title}` : title;
}

/** Returns the text of a receipt, for both the screen and the shared copy. */
export function describeReceipt(
  transaction: Transaction,
  t: TFunction,
  formatter: Formatter,
): Receipt {
  const { currency, amountMinor, feeMinor, conversion, counterparty, note, failureCode } =
    transaction;
  const isDebit = transaction.direction === 'debit';
  const isSent = transaction.type === 'transfer_out' && transaction.status !== 'failed';
  const formatMinor = (minorUnits: number) =>
    formatter.formatMoney({ currency, amountMinor: minorUnits });

  const priceDetails: Detail[] = [];
  if (counterparty && !isClosedUser(counterparty)) {
    priceDetails.push({
      label: t(`transactions.receipt.${isDebit ? 'to' : 'from'}`),
      value: `${counterparty.displayName} (@${counterparty.handle})`,
    });
  }
  if (conversion || feeMinor > 0) {
    priceDetails.push({
      label: t(`transactions.receipt.${isSent ? 'youSent' : 'amount'}`),
      value: formatter.formatMoney(conversion?.source ?? { currency, amountMinor }),
    });
  }
  if (isDebit || feeMinor > 0) {
    priceDetails.push({
      label: t(isDebit ? 'payments.fee' : 'payments.feeIncluded'),
      value: feeMinor > 0 ? formatMinor(feeMinor) : t('payments.free'),
    });
  }
  if (conversion) {
    const { source, target, rate } = conversion;
    priceDetails.push({
      label: t('payments.rate'),
      value: formatter.formatRate(source.currency, target.currency, rate),
    });
  }

  const summaryDetails: Detail[] = [];
  const isPendingCredit = transaction.status === 'pending' && !isDebit;
  if (transaction.status !== 'failed' && !isPendingCredit) {
    summaryDetails.push({
      label: t(`transactions.receipt.${isDebit ? 'totalPaid' : 'totalReceived'}`),
      value: formatMinor(transaction.totalMinor),
    });
  }
  if (note) summaryDetails.push({ label: t('transactions.receipt.note'), value: note });
  summaryDetails.push({
    label: t('transactions.receipt.date'),
    value: formatter.formatDate(transaction.createdAt, 'dateTime'),
  });

  return {
    headline: getHeadline(transaction, t),
    amount: conversion?.target ?? {
      currency,
      amountMinor: isDebit ? amountMinor : transaction.totalMinor,
    },
    failureMessage:
      transaction.failureReason ??
      (failureCode && formatter.formatErrorCode(failureCode as ApiErrorCode)),
    priceDetails,
    summaryDetails,
  };
}

export function formatReceiptText(
  transaction: Transaction,
  t: TFunction,
  formatter: Formatter,
  headlineAmount?: Money,
): string {
  const { headline, amount, priceDetails, summaryDetails } = describeReceipt(
    transaction,
    t,
    formatter,
  );
  const details = [
    { label: t('transactions.receipt.status'), value: describeStatus(transaction, t).label },
    ...priceDetails,
    ...summaryDetails,
    { label: t('transactions.receipt.reference'), value: transaction.reference },
  ];
  return [
    t('transactions.receipt.shareHeading'),
    `${headline}: ${formatter.formatMoney(headlineAmount ?? amount)}`,
    ...details.map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}
