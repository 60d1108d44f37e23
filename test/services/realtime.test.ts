import { emitWithAck } from '@/services/realtime';

const message = { id: 'message-id', chatId: 'chat-id' };

test('emitWithAck fails at once without a connection', async () => {
  await expect(emitWithAck('message:send', { ...message, body: 'ok' })).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});

test('emitWithAck rejects a payload whose UTF-8 size exceeds the frame limit', async () => {
  const body = '€'.repeat(22_000);

  await expect(emitWithAck('message:send', { ...message, body })).rejects.toMatchObject({
    code: 'request_too_large',
  });
});
