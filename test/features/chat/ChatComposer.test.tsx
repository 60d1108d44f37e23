import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ChatComposer } from '@/features/chat/conversation/ChatComposer';
import { clearDraft, updateDraft } from '@/features/chat/state/drafts';
import { outbox, useOutboxStore } from '@/features/chat/state/outbox';

import { CHAT_ID, createChat } from './fixtures';
import { renderWithProviders } from './renderWithProviders';

const TEXT = 'See you at the station. '.repeat(10);

async function renderComposerWithText(): Promise<void> {
  await renderWithProviders(
    <ChatComposer chat={createChat(1)} inputRef={null} onSend={jest.fn()} />,
  );
  fireEvent.changeText(screen.getByLabelText('Message'), TEXT);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('with a full outbox', () => {
  beforeEach(async () => {
    for (let index = 0; index < 49; index += 1) {
      outbox.enqueueEntry({
        id: `entry-${index}`,
        chatId: CHAT_ID,
        createdAtMs: 0,
        body: 'a'.repeat(4000),
      });
    }
    await renderComposerWithText();
  });

  test('the composer shows the reason', () => {
    expect(screen.getByText(/^Too many unsent messages/)).toBeOnTheScreen();
  });

  test('the text stays in the field', () => {
    fireEvent.press(screen.getByLabelText('Send'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
  });

  test('no file can be attached', () => {
    expect(screen.queryByLabelText('Attach a file')).toBeNull();
  });

  test('the text is queued after an entry is removed', () => {
    act(() => outbox.removeEntry('entry-0'));

    fireEvent.press(screen.getByLabelText('Send'));

    expect(useOutboxStore.getState().entries.at(-1)?.body).toBe(TEXT.trim());
  });
});

describe('with a full draft store', () => {
  const readPersistedDrafts = () => AsyncStorage.getItem('tidewire.chatDrafts');

  beforeEach(async () => {
    updateDraft('other-chat', { text: 'a'.repeat(99_900) });
    await renderComposerWithText();
  });

  test('the composer shows a warning', () => {
    expect(screen.getByText(/^No space to save this draft/)).toBeOnTheScreen();
  });

  test('the draft is not persisted', async () => {
    expect(await readPersistedDrafts()).not.toContain(TEXT);
  });

  test('the draft can be sent', () => {
    fireEvent.press(screen.getByLabelText('Send'));

    expect(useOutboxStore.getState().entries).toMatchObject([{ body: TEXT.trim() }]);
  });

  test('the next change is persisted after another draft is cleared', async () => {
    act(() => clearDraft('other-chat'));

    fireEvent.changeText(screen.getByLabelText('Message'), `${TEXT}Bye`);

    expect(await readPersistedDrafts()).toContain(`${TEXT}Bye`);
  });
});
