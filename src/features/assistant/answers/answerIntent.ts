import type { Intent } from '../intents/Intent';
import { answerBalance, answerExchangeRate, answerSpending } from './moneyAnswers';
import { answerPayment } from './paymentAnswers';
import { answerCreation, answerReminderList } from './reminderAnswers';
import type { AnswerContext, Reply } from './Reply';
import { answerCallRate, answerNextInstalment, answerParcelStatus } from './serviceAnswers';
import { answerScreenRequest, answerSmallTalk, answerUnknownText } from './staticAnswers';

/** Answers with the user's current data. Only the two `create_` intents write anything. */
export async function answerIntent(intent: Intent, context: AnswerContext): Promise<Reply> {
  switch (intent.type) {
    case 'create_reminder':
    case 'create_fact':
      return answerCreation(intent, context);
    case 'send_money':
    case 'request_money':
      return answerPayment(intent, context);
    case 'list_reminders':
      return { answer: await answerReminderList(intent, context) };
    case 'get_balance':
      return { answer: await answerBalance(intent, context) };
    case 'get_spending':
      return { answer: await answerSpending(intent, context) };
    case 'get_exchange_rate':
      return { answer: await answerExchangeRate(intent, context) };
    case 'get_call_rate':
      return { answer: await answerCallRate(intent, context) };
    case 'get_parcel_status':
      return { answer: await answerParcelStatus(intent, context) };
    case 'get_next_instalment':
      return { answer: await answerNextInstalment(context) };
    case 'open_screen':
      return { answer: answerScreenRequest(intent, context) };
    case 'small_talk':
      return { answer: answerSmallTalk(intent, context) };
    case 'unknown':
      return { answer: answerUnknownText(context) };
  }
}
