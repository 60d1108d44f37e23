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

test.each([
  ['Passport expires in June 2031', 'the 15th', 'Passport expires', '2031-06-15'],
  ['Passport expires in June 2031', '15', 'Passport expires', '2031-06-15'],
  ['Passport expires in June 2031', 'June 15th', 'Passport expires', '2031-06-15'],
  ['Visa expires 06/2031', 'on the 1st of June', 'Visa expires', '2031-06-01'],
  ['Pass läuft im März 2031 ab', 'am 15.', 'Pass läuft ab', '2031-03-15'],
  ['Passport expires in June 2031', 'the 31st', 'Passport expires in June 2031', undefined],
  ['Renew visa in June 2031', '3 May 2030', 'Renew visa in June 2031', '2030-05-03'],
  ['Plan the trip in June 2031', 'in 3 days', 'Plan the trip in June 2031', '2027-01-11'],
  ['Book flights for June 2031', 'the 15th', 'Book flights for June 2031', '2027-01-15'],
])('completes the title "%s" with the day "%s"', (title, text, expectedTitle, expectedDate) => {
  const intent = { type: 'create_reminder', title, recurrence: 'none' } as const;

  expect(completeIntent(intent, text, options)).toEqual({
    ...intent,
    title: expectedTitle,
    date: expectedDate,
  });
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
