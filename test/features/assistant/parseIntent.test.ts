import path from 'node:path';

import fc from 'fast-check';

import { completeIntent, parseIntent } from '@/features/assistant/parseIntent';

import { formatParameters, PHRASING_TIME, readPhrasings } from './readPhrasings';

const phrasings = readPhrasings(path.join(__dirname, 'phrasings.txt'));
const options = { now: PHRASING_TIME, locale: 'en-GB' };

test.each(phrasings)('reads "$text" in $locale', ({ text, locale, expected }) => {
  const intent = parseIntent(text, { now: PHRASING_TIME, locale });

  expect(formatParameters(intent, Object.keys(expected))).toEqual(expected);
});

test('reads 5/1 in December as the coming 5 January in en-GB', () => {
  const intent = parseIntent('remind me about rent on 5/1', {
    now: new Date(2027, 11, 20, 12),
    locale: 'en-GB',
  });

  expect(intent).toEqual({
    type: 'create_reminder',
    title: 'Rent',
    date: '2028-01-05',
    recurrence: 'none',
  });
});

test('completes a reminder with the day from the next message', () => {
  const intent = completeIntent(
    { type: 'create_reminder', title: 'Rent', recurrence: 'none' },
    'tomorrow at 5',
    options,
  );

  expect(intent).toMatchObject({ title: 'Rent', date: '2027-01-09', time: '17:00' });
});

test('completes a reminder with the title from the next message', () => {
  const intent = completeIntent(
    { type: 'create_reminder', date: '2027-01-09', recurrence: 'none' },
    'to call Mum',
    options,
  );

  expect(intent).toMatchObject({ title: 'Call Mum', date: '2027-01-09' });
});

test.each([
  ['send Leo 20 euros', { type: 'create_reminder', title: 'Send Leo 20 euros' }],
  ['my parcel', { type: 'create_reminder', title: 'My parcel' }],
  ['remind me to call Mum', { type: 'create_reminder', title: 'Call Mum', date: '2027-01-09' }],
  ['where is my parcel?', { type: 'get_parcel_status' }],
  ['never mind', { type: 'small_talk', topic: 'cancellation' }],
])('reads "%s" after the question for a title as %j', (text, expected) => {
  const intent = completeIntent(
    { type: 'create_reminder', date: '2027-01-09', recurrence: 'none' },
    text,
    options,
  );

  expect(intent).toMatchObject(expected);
});

test('keeps a reminder incomplete if the next message has no valid day', () => {
  const intent = { type: 'create_reminder', title: 'Rent', recurrence: 'none' } as const;

  expect(completeIntent(intent, '31/2', options)).toEqual(intent);
});

test('refuses text beyond the length limit', () => {
  expect(parseIntent(`my balance ${'x'.repeat(500)}`, options)).toEqual({ type: 'unknown' });
});

test('never throws on a mix of known words and arbitrary text', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...phrasings.flatMap(({ text }) => [text, ...text.split(' ')]),
      'in 99999999999 days',
    ),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(() => parseIntent(words.join(' '), options)).not.toThrow();
    }),
    { seed: 6, numRuns: 500 },
  );
});
