import type { Intent, SmallTalkTopic } from './Intent';
import { compileWords, findValue, removeAll } from './patterns';

/** The first match wins: "no thanks" is a cancellation. */
const TOPICS: [SmallTalkTopic, RegExp][] = [
  [
    'help',
    compileWords(
      // English
      /(?:i need |can you )?help(?: me)?|what can (?:you do|i ask)|(?:who|what) are you/,
      // German
      /(?:ich brauche )?hilfe|hilf mir|was kannst du(?: alles)?|wer bist du/,
    ),
  ],
  [
    'cancellation',
    compileWords(
      /no|nope|nothing|cancel|stop|never ?mind|forget it/,
      /nein|nichts|abbrechen|stopp|egal|vergiss es|doch nicht/,
    ),
  ],
  [
    'thanks',
    compileWords(
      /(?:many )?thanks(?: a lot)?|thank you(?: (?:so|very) much)?|thx|cheers/,
      /danke(?: ?schön| sehr| dir)?|vielen dank/,
    ),
  ],
  [
    'farewell',
    compileWords(
      /(?:good)?bye|good night|see you(?: later| soon| tomorrow)?/,
      /tschüss|ciao|gute nacht|bis (?:bald|später|dann)/,
    ),
  ],
  [
    'greeting',
    compileWords(
      /hi|hey|hello|good (?:morning|afternoon|evening)|how are you(?: today)?/,
      /hallo|moin|servus|guten (?:morgen|tag|abend)|wie geht(?:'?s| es)(?: dir)?/,
    ),
  ],
  [
    'acknowledgement',
    compileWords(/ok(?:ay)?|great|perfect|cool|got it/, /gut|super|prima|alles klar/),
  ],
];
const FILLER = compileWords(/there|please|assistant|tidewire/, /bitte|assistent/);
const PATTERNS = [...TOPICS.map(([, pattern]) => pattern), FILLER];

/** Matches a text that holds nothing but small talk: "hello", and not "hello, my balance". */
export function parseSmallTalk(text: string): Intent | undefined {
  const topic = findValue(text, TOPICS);
  const hasOtherWords = /\w/.test(PATTERNS.reduce(removeAll, text));
  return topic && !hasOtherWords ? { type: 'small_talk', topic } : undefined;
}
