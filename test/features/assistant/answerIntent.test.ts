import { answerIntent } from '@/features/assistant/answers/answerIntent';
import { parseIntent } from '@/features/assistant/parseIntent';
import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';

import { profile, stubServer } from '../../support/fixtures';

const leo = { id: '1', displayName: 'Léo Novak', handle: 'leo' };
const namesake = { id: '2', displayName: 'Leo Berg', handle: 'berg' };

function askQuestion(text: string) {
  const context = { t: i18n.t, formatter: createFormatter('en', i18n.t), profile, factId: 'fact' };
  return answerIntent(parseIntent(text, { now: new Date(), locale: 'en-GB' }), context);
}

function stubChats(chats: object[]) {
  return stubServer(({ url }) => Response.json({ items: url.includes('/chats') ? chats : [] }));
}

test('a transfer only reads, and opens the filled-in form', async () => {
  const requests = stubChats([{ peer: leo }]);

  const reply = await askQuestion('send Leo 12.50 for fish & chips');

  expect(reply).toMatchObject({
    shouldOpenLink: true,
    answer: {
      link: { route: '/send?handle=leo&currency=EUR&amountMinor=1250&note=fish%20%26%20chips' },
    },
  });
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
