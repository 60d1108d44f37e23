import { answerIntent } from '@/features/assistant/answers/answerIntent';
import { parseIntent } from '@/features/assistant/parseIntent';
import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';

import { profile, stubServer } from '../../support/fixtures';
import { createReminder } from './createReminder';

const leo = { id: '1', displayName: 'Léo Novak', handle: 'leo' };
const namesake = { id: '2', displayName: 'Leo Berg', handle: 'berg' };

function askQuestion(text: string) {
  const context = { t: i18n.t, formatter: createFormatter('en', i18n.t), profile, factId: 'fact' };
  return answerIntent(parseIntent(text, { now: new Date(), locale: 'en-GB' }), context);
}

function stubChats(chats: object[]) {
  return stubServer(({ url }) => Response.json({ items: url.includes('/chats') ? chats : [] }));
}

afterEach(() => jest.useRealTimers());

test('a transfer opens the filled-in form', async () => {
  stubChats([{ peer: leo }]);

  const reply = await askQuestion('send Leo 12.50 for fish & chips');

  expect(reply).toMatchObject({
    shouldOpenLink: true,
    answer: {
      link: { route: '/send?handle=leo&currency=EUR&amountMinor=1250&note=fish%20%26%20chips' },
    },
  });
});

test('a transfer writes nothing', async () => {
  const requests = stubChats([{ peer: leo }]);

  await askQuestion('send Leo 12.50');

  expect(requests.map(({ method }) => method)).toEqual(['GET', 'GET']);
});

test.each([
  ['two people share the name', [{ peer: leo }, { peer: namesake }]],
  ['only an unknown sender has the name', [{ peer: namesake, isPeerUnknown: true }]],
])('chooses no recipient if %s', async (_description, chats) => {
  stubChats(chats);

  const reply = await askQuestion('send Leo 5 euros');

  expect(reply).toMatchObject({
    shouldOpenLink: false,
    answer: { link: { route: '/send?currency=EUR&amountMinor=500' } },
  });
});

test('asks for another day instead of saving a past one', async () => {
  const requests = stubChats([]);

  const reply = await askQuestion('remind me about rent on 5/1/2020');

  expect(reply.incompleteIntent).toMatchObject({ title: 'Rent', date: undefined });
  expect(requests).toEqual([]);
});

test('asks for the time of a reminder for today once the default time has passed', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });

  const { answer } = await askQuestion('remind me today to call Mum');

  expect(answer.text).toMatch(/^What time today\?/);
});

test.each([
  ['scheduled', 'Saved for June 15, 2099. I’ll remind you 30 days before.'],
  ['sent', 'Saved for June 15, 2099.'],
] as const)('confirms a fact whose reminder is %s with "%s"', async (status, expected) => {
  const event = { ...createReminder().event, factId: 'fact' };
  stubServer(({ method }) =>
    Response.json(
      method === 'PUT'
        ? { ...event, id: 'fact', recurrence: 'none' }
        : { items: [createReminder({ event, status })] },
    ),
  );

  const { answer } = await askQuestion('my passport expires on 15 June 2099');

  expect(answer.text).toBe(expected);
});

test('greets the user by first name', async () => {
  const { answer } = await askQuestion('hello');

  expect(answer.text).toBe('Hi Maya. What can I do for you?');
});

test('links a stolen phone to freezing the account', async () => {
  const { answer } = await askQuestion('my phone was stolen');

  expect(answer.link).toEqual({ label: 'Freeze account', route: '/settings/freeze' });
});
