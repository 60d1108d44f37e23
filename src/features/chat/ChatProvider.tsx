import { type ReactNode, useLayoutEffect } from 'react';

import { type ChatExtension, ChatExtensionsContext } from './extensions';
import { startChatSession } from './state/startChatSession';

type Props = { extensions: ChatExtension[]; children: ReactNode };

/** Runs the chats of the signed-in user for as long as it is mounted. */
export function ChatProvider({ extensions, children }: Props) {
  // A layout effect restores the saved histories before a screen's effect starts a sync.
  useLayoutEffect(() => startChatSession(), []);
  return <ChatExtensionsContext value={extensions}>{children}</ChatExtensionsContext>;
}
