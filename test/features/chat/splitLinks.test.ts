import fc from 'fast-check';

import { splitLinks } from '@/features/chat/messages/splitLinks';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com), HTTP://example.org!', ['https://www.example.com', 'http://example.org']],
  ['https://example.com/Tide_(sea)', ['https://example.com/Tide_(sea)']],
  ['tidewire://send?handle=leo javascript:alert(1) https://', []],
])('%s links to %j', (body, expectedUrls) => {
  expect(splitLinks(body).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('the segments always add up to the message', () => {
  const part = fc.oneof(fc.string(), fc.constantFrom('https://a', 'www.b', ')', '.', ' '));
  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const body = parts.join('');
      expect(
        splitLinks(body)
          .map(({ text }) => text)
          .join(''),
      ).toBe(body);
    }),
    { seed: 1 },
  );
});
