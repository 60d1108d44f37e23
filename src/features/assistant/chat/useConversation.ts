import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';

import { answerIntent } from '../answers/answerIntent';
import type { Reply } from '../answers/Reply';
import { completeIntent, parseIntent } from '../parseIntent';
import { saveMessage } from './queries';

/** Answers questions, and remembers a request that still lacks a date or a title. */
export function useConversation() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const [draft, setDraft] = useState('');
  const [incompleteIntent, setIncompleteIntent] = useState<Reply['incompleteIntent']>();

  const mutation = useMutation({
    mutationFn: async ({ messageId, question }: { messageId: string; question: string }) => {
      const options = { now: new Date(), locale: formatter.locale };
      const parsedIntent = parseIntent(question, options);
      const intent =
        incompleteIntent && parsedIntent.type === 'unknown'
          ? completeIntent(incompleteIntent, question, options)
          : parsedIntent;
      const reply = await answerIntent(intent, { t, formatter, profile, factId: messageId });
      await saveMessage(messageId, { question, answer: reply.answer });
      return reply;
    },
  });

  function askQuestion(question: string) {
    if (mutation.isPending) return;
    // A retry keeps its ID, so that a lost response cannot create a second reminder.
    const isRetry = mutation.isError && mutation.variables.question === question;
    mutation.mutate(
      { question, messageId: isRetry ? mutation.variables.messageId : randomUUID() },
      {
        onError: () => setDraft((currentDraft) => currentDraft || question),
        onSuccess: ({ answer, shouldOpenLink, incompleteIntent: nextIntent }) => {
          setIncompleteIntent(nextIntent);
          AccessibilityInfo.announceForAccessibility(answer.text);
          if (!shouldOpenLink || !answer.link) return;
          Keyboard.dismiss();
          router.push(answer.link.route);
        },
      },
    );
  }

  function sendDraft() {
    setDraft('');
    askQuestion(draft.trim());
  }

  return {
    draft,
    setDraft,
    sendDraft,
    askQuestion,
    error: mutation.error,
    pendingMessage: mutation.isPending ? mutation.variables : undefined,
  };
}
