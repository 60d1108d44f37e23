import type { ChatMessage } from '@/features/chat/types';
import type { ApiClient } from '@/services/api';

import { createGroupChat, createNumberedTexts } from './support/chat';
import { FaultyChatClient } from './support/FaultyChatClient';
import { expect, test } from './support/fixtures';
import { requireData } from './support/staff';

const SEED = 20_270_108;

async function fetchStoredBodies(api: ApiClient, chatId: string): Promise<string[]> {
  const messages: ChatMessage[] = [];
  while (messages[0]?.sequence !== 1) {
    const query = { beforeSequence: messages[0]?.sequence ?? Number.MAX_SAFE_INTEGER };
    const request = api.GET('/chats/{chatId}/messages', {
      params: { path: { chatId }, query },
    });
    messages.unshift(...(await requireData(request)).items);
  }
  return messages.flatMap(({ body }) => body ?? []);
}

test('three users who send 1,000 messages over dropping connections end with the same complete order', async ({
  server,
}) => {
  const owner = await server.createUser();
  const members = [await server.createUser(), await server.createUser()];
  const chatId = await createGroupChat(server, owner, members);
  const senders = [owner, ...members].map((user, index) => ({
    client: new FaultyChatClient(server, user, chatId, SEED + index),
    bodies: createNumberedTexts(`Sender ${index}, text`, index === 0 ? 334 : 333),
  }));

  try {
    for (const { client, bodies } of senders) for (const body of bodies) client.enqueueText(body);
    await expect
      .poll(() => senders.map(({ client }) => client.countUnsentMessages()), { timeout: 60_000 })
      .toEqual([0, 0, 0]);

    const storedBodies = await fetchStoredBodies(server.createApiClient(owner), chatId);
    expect(storedBodies).toHaveLength(1000);
    for (const { client, bodies } of senders) {
      expect(storedBodies.filter((body) => bodies.includes(body))).toEqual(bodies);
      await expect.poll(() => client.listBodies()).toEqual(storedBodies);
    }
    const faults = senders.flatMap(({ client }) => client.injectedFaults);
    expect(new Set(faults).size).toBe(5);
    expect(faults.length).toBeGreaterThan(100);
  } finally {
    for (const { client } of senders) client.closeSocket();
  }
});
