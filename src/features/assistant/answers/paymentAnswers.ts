import { callApi, type CurrencyCode, hasErrorCode, type UserSummary } from '@/services/api';
import { foldText } from '@/utils/text';

import { parseAmountMinor } from '../intents/extractMoney';
import type { IntentOf } from '../intents/Intent';
import { findPhoneNumber } from '../intents/phoneNumber';
import type { AnswerContext, Reply } from './Reply';

const MAX_NOTE_LENGTH = 140;

async function listKnownUsers(): Promise<UserSummary[]> {
  const [recipients, chats] = await Promise.all([
    callApi((api) => api.GET('/transfers/recipients')),
    callApi((api) => api.GET('/chats', { params: { query: { limit: 100 } } })),
  ]);
  const users = [
    ...recipients.items.map(({ user }) => user),
    ...chats.items.flatMap(({ peer, isPeerUnknown }) => (peer && !isPeerUnknown ? [peer] : [])),
  ];
  return [...new Map(users.map((user) => [user.id, user])).values()];
}

/** A bare name matches only people whom the user knows, and only if it is unambiguous. */
async function findRecipient(name: string): Promise<UserSummary | undefined> {
  const phone = findPhoneNumber(name);
  if (phone || name.startsWith('@')) {
    const body = phone ? { phone } : { handle: name.slice(1).toLowerCase() };
    return callApi((api) => api.POST('/users/lookup', { body })).catch((error: unknown) => {
      if (hasErrorCode(error, 'user_not_found', 'invalid_request')) return undefined;
      throw error;
    });
  }
  const matches = (await listKnownUsers()).filter(({ displayName, handle }) => {
    const words = foldText(`${displayName} ${handle}`).split(' ');
    return foldText(name)
      .split(' ')
      .every((word) => words.includes(word));
  });
  return matches.length === 1 ? matches[0] : undefined;
}

async function hasBalance(currency: CurrencyCode): Promise<boolean> {
  const { balances } = await callApi((api) => api.GET('/wallet'));
  return balances.some((balance) => balance.currency === currency && balance.amountMinor > 0);
}

/** Prepares a form. It never sends a payment or a request. */
export async function answerPayment(
  intent: IntentOf<'send_money' | 'request_money'>,
  { t, formatter, profile }: AnswerContext,
): Promise<Reply> {
  const { type, amountText = '', currency = profile.displayCurrency } = intent;
  const amountMinor = parseAmountMinor(amountText, currency, formatter.locale);
  const note = Array.from(intent.note ?? '')
    .slice(0, MAX_NOTE_LENGTH)
    .join('');
  const recipient = intent.recipient ? await findRecipient(intent.recipient) : undefined;
  const isRecipientUnknown = intent.recipient !== undefined && !recipient;
  // "Send 500 pesos" from a wallet without pesos states what the recipient gets.
  const fixedSide =
    type === 'send_money' && currency !== profile.displayCurrency && !(await hasBalance(currency))
      ? 'target'
      : undefined;

  const query = Object.entries({
    handle: recipient?.handle,
    currency,
    amountMinor,
    fixedSide,
    note,
  })
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&');
  const details = [
    { label: t('assistant.answers.person'), value: recipient?.displayName ?? '' },
    {
      label: t('assistant.answers.amount'),
      value: amountMinor ? formatter.formatMoney({ currency, amountMinor }) : '',
    },
    { label: t('assistant.answers.note'), value: note },
  ];
  return {
    shouldOpenLink: !isRecipientUnknown,
    answer: {
      text: isRecipientUnknown
        ? t('assistant.answers.unknownRecipient', { name: intent.recipient })
        : t(`assistant.answers.${type}`),
      details: details.filter(({ value }) => value !== ''),
      link: {
        label: t(`assistant.links.${type}`),
        route: `${type === 'send_money' ? '/send' : '/request'}?${query}`,
      },
    },
  };
}
