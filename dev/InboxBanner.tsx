import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useSessionStore } from '@/store/sessionStore';
import { fixedColors, radius, spacing } from '@/theme';

const POLL_INTERVAL_MS = 1000;
const LAUNCH_TIME_MS = Date.now();

type InboxMessage = { id: number; destination: string; text: string; sentAt: string };

async function fetchLatestMessage(serverUrl: string): Promise<InboxMessage | undefined> {
  const response = await fetch(`${serverUrl}/dev/inbox`);
  const messages = (await response.json()) as InboxMessage[];
  return messages.filter(({ sentAt }) => Date.parse(sentAt) >= LAUNCH_TIME_MS).at(-1);
}

/** Shows the dev server's latest SMS or e-mail over the app, until a tap or a sign-in. */
export function InboxBanner({ serverUrl }: { serverUrl: string }) {
  const [message, setMessage] = useState<InboxMessage>();
  const [dismissedId, setDismissedId] = useState<number>();

  useEffect(() => {
    const timer = setInterval(() => {
      // The app reports an unreachable server itself.
      fetchLatestMessage(serverUrl).then(setMessage, () => undefined);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl]);

  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (session.hasUnlocked && !previousSession.hasUnlocked) setDismissedId(message?.id);
      }),
    [message?.id],
  );

  if (!message || message.id === dismissedId) return null;
  return (
    <Pressable
      id="dev-inbox"
      role="button"
      aria-label="Dev inbox"
      onPress={() => setDismissedId(message.id)}
      style={styles.banner}
    >
      <Text variant="badge" color="border">
        Dev inbox · {message.destination}
      </Text>
      <Text color="surface">{message.text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.page,
    left: spacing.md,
    right: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: fixedColors.ink,
  },
});
