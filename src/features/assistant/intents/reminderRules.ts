import { extractPeriod } from './extractPeriod';
import { extractSchedule } from './extractSchedule';
import { FACT_KINDS } from './factRules';
import type { IntentRule } from './Intent';
import {
  capitalizeText,
  compileWords,
  concatenatePatterns,
  findValue,
  removeAll,
  trimWords,
} from './patterns';
import { extractSearch, QUESTION } from './vocabulary';

const REMINDER_COMMAND = compileWords(
  // English
  /(?:remind|ping|alert|notify|nudge|buzz|warn|wake) (?:me|us)/,
  /(?:i'd like|i would like|i want|i need) (?:to be reminded|a reminder)/,
  concatenatePatterns(
    /(?:set|add|create|make|schedule|put|new|give me)(?: up| in| me)?/,
    /(?: an?)?(?: new)? (?:reminder|alarm|alert)/,
  ),
  /(?:don'?t|do not|mustn'?t|must not) (?:let me )?forget/,
  /(?:(?:i (?:need|have) to|i must|help me) )?remember(?= to)/,
  /^reminder(?=:| \w)/,
  /^remind(?= to| about)/,
  /note to self|^todo/,
  /give me a (?:heads[ -]up|nudge|shout)/,
  /make sure (?:that )?i/,
  /tell me(?= to)/,
  /let me know/,
  // German
  /erinn?ere?(?:st du)? (?:mich|uns)/,
  /(?:mich|uns)(?=.* erinnern)/,
  /(?:daran |dran )?(?:zu )?erinnern/,
  /erinnert werden/,
  /(?:sag|gib) mir(?=.* bescheid)/,
  /(?:benachrichtige|wecke?) mich/,
  concatenatePatterns(
    /(?:(?:erstell|setz|mach|stell|leg)e?(?: mir)? (?:eine )?(?:neue )?|neue |^)/,
    /erinnerung(?: (?:erstellen|setzen|anlegen))?/,
  ),
  /(?:ich darf |lass mich )?nicht vergessen/,
  /vergiss nicht|denke? (?:dran|daran)/,
);
/** Words that are trimmed from the start and the end of a title. */
const TITLE_START = compileWords(
  // English
  /to|about|of|that|for|on|i (?:need|have) to|i must|please/,
  // German
  /an(?: (?:den|die|das))?|ans|daran|dran|dass(?: ich)?/,
  /für(?: (?:den|die|das))?|bitte|bescheid|wegen(?: de[rsm])?|am|ein/,
  /ich (?:möchte|will)/,
);
const TITLE_END = compileWords(
  /on(?: the)?|at|by|for(?: the)?|the|this|please|is/,
  /am|um|für|den|bitte|muss|soll|daran|dran/,
);

const REMINDER_LIST = compileWords(
  // English
  /reminders?|to remind me|my (?:day|week)|forgetting|coming up|upcoming|agenda/,
  /scheduled?|calendar|planned|important dates|appointments|events|to-?dos?/,
  /deadlines/,
  /what(?:'s|s| is) (?:next|on(?! my)|up (?=t|next))/,
  /(?:have|got) on|need to (?:do|remember)/,
  // German
  /erinnerungen|erinnern|termine|ste?h(?:t|en) .*an|ansteht|anstehende?\w*/,
  /kalender|geplant|liegt .*an|habe? ich .*vor|demnächst/,
);
/** Words that name a kind of date, and so do not identify one. */
const KIND_WORDS = compileWords(
  // English
  /birthdays?|b-?days?|bills?|due|expir\w+|runs? out|valid|documents?|pay|date/,
  // German
  /geburtstage?|rechnung(?:en)?|fällig|läuft|laufen|gültig|dokumente?/,
  /(?:be)?zahlen/,
);

/** Turns the words after a command, such as "to call Mum", into a title. */
export function createTitle(text: string): string | undefined {
  const title = trimWords(text, TITLE_START, TITLE_END)
    // German infinitive clauses: "die Miete zu zahlen", "Mama anzurufen".
    .replace(/ zu ([a-zäöüß]+n)$/, ' $1')
    .replace(/ (an|ab|auf|aus|ein|mit|raus|weg|zurück)zu([a-zäöüß]+n)$/, ' $1$2');
  return capitalizeText(title) || undefined;
}

/** "Remind me to call Mum on Friday". */
export const parseCreateReminder: IntentRule = (text, options) => {
  if (!REMINDER_COMMAND.test(text)) return undefined;
  const { remainder, ...schedule } = extractSchedule(removeAll(text, REMINDER_COMMAND), options);
  // "Remind me what my balance is" asks a question.
  if (QUESTION.test(text) || (!schedule.date && QUESTION.test(remainder))) return undefined;
  return { type: 'create_reminder', title: createTitle(remainder), ...schedule };
};

/** "What's coming up?", "When does my passport expire?" */
export const parseListReminders: IntentRule = (text, { now }) => {
  const kind = findValue(text, FACT_KINDS);
  if (!REMINDER_LIST.test(text) && !(kind && (QUESTION.test(text) || KIND_WORDS.test(text))))
    return undefined;
  const { period, remainder } = extractPeriod(text, now, 'future');
  return {
    type: 'list_reminders',
    kind,
    period,
    search: kind && extractSearch(removeAll(remainder, REMINDER_LIST), KIND_WORDS),
  };
};
