import type { TFunction } from 'i18next';

import type { Detail } from '@/components/DetailList';
import type { Formatter } from '@/i18n/formatter';
import type { ApiErrorCode, Money, Transaction } from '@/services/api';
import { getUserFirstName, isClosedUser } from '@/utils/userNames';

import { getTransactionTitle } from './presentation';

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
  if (transaction.title && ['topup', 'cashout', 'chargeback'].includes(type)) {
    return `${t(`transactions.types.${type}`)} · ${transaction.title}`;
  }
  if (type !== 'transfer_out') return getTransactionTitle(transaction, t);
  return t(`transactions.receipt.${status === 'failed' ? 'notSentTo' : 'sentTo'}`, { name });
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
  const formatMinor = (minorUnits: number) =>
    formatter.formatMoney({ currency, amountMinor: minorUnits });

  const priceDetails: Detail[] = [];
  if (counterparty && !isClosedUser(counterparty)) {
    priceDetails.push({
      label: t(`transactions.receipt.${isDebit ? 'to' : 'from'}`),
      value: `${counterparty.displayName} · @${counterparty.handle}`,
    });
  }
  priceDetails.push({
    label: t(`transactions.receipt.${transaction.type === 'transfer_out' ? 'youSent' : 'amount'}`),
    value: formatter.formatMoney(conversion?.source ?? { currency, amountMinor }),
  });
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
    {
      label: t('transactions.receipt.status'),
      value: t(`transactions.statuses.${transaction.status}`),
    },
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
