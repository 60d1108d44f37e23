import type { CurrencyCode, Schemas } from '@/services/api';

export type ParseOptions = {
  /** Relative dates are resolved from this instant, in the runtime's time zone. */
  now: Date;
  /** A BCP 47 tag. It decides the order of day and month, and the decimal separator. */
  locale: string;
};

/** An inclusive range of days as YYYY-MM-DD. */
export type Period = { from: string; to: string };

/** `date` is YYYY-MM-DD and `time` is HH:MM. Each is absent if the text does not state it. */
export type Schedule = { date?: string; time?: string; recurrence: Schemas['Recurrence'] };

/** `amountMinor` is present only with `currency`, whose exponent it depends on. */
export type AmountParameters = {
  amountText?: string;
  currency?: CurrencyCode;
  amountMinor?: number;
};

export type SmallTalkTopic =
  'greeting' | 'thanks' | 'farewell' | 'acknowledgement' | 'cancellation' | 'help';

export type ScreenName =
  | 'topUp'
  | 'cashOut'
  | 'transferFees'
  | 'bills'
  | 'loans'
  | 'transactions'
  | 'statement'
  | 'usAddress'
  | 'reminders'
  | 'pin'
  | 'freeze';

export type Intent =
  | ({ type: 'create_reminder'; title?: string } & Schedule)
  | ({ type: 'create_fact'; kind: Schemas['FactKind']; title: string } & Schedule &
      AmountParameters)
  | { type: 'list_reminders'; kind?: Schemas['FactKind']; search?: string; period?: Period }
  | { type: 'get_balance'; currency?: CurrencyCode }
  | {
      type: 'get_spending';
      period: Period;
      currency?: CurrencyCode;
      transactionType?: Schemas['TransactionType'];
      search?: string;
    }
  | {
      type: 'get_exchange_rate';
      sourceCurrency?: CurrencyCode;
      targetCurrency?: CurrencyCode;
      amountMinor?: number;
    }
  | { type: 'get_call_rate'; countryCode?: string; phoneNumber?: string }
  | { type: 'get_parcel_status'; search?: string }
  | { type: 'get_next_instalment' }
  | ({ type: 'send_money' | 'request_money'; recipient?: string; note?: string } & AmountParameters)
  | { type: 'open_screen'; screen: ScreenName }
  | { type: 'small_talk'; topic: SmallTalkTopic }
  | { type: 'unknown' };

export type IntentOf<Type extends Intent['type']> = Intent & { type: Type };

/** A request to save a date. It may still lack its day or its title. */
export type CreationIntent = IntentOf<'create_reminder' | 'create_fact'>;

/** Returns undefined if the text is not of the rule's kind. */
export type IntentRule = (text: string, options: ParseOptions) => Intent | undefined;
