import { readFile } from 'node:fs/promises';

import { pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a statement is shared as a CSV file', async ({ openApp, server }) => {
  const user = await server.createUser({ balances: [{ currency: 'EUR', amountMinor: 10000 }] });
  const page = await openApp({ user, path: '/statement' });
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share CSV');

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFDate,/),
    expect.stringMatching(/,Opening balance,.*,0\.00$/),
    expect.stringMatching(/,Top-up,.*,EUR,100\.00,0\.00,100\.00$/),
    expect.stringMatching(/,Closing balance,.*,100\.00$/),
  ]);
});
