import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';

import { answerIntent } from '../answers/answerIntent';
import type { CreationIntent } from '../intents/Intent';
import { completeIntent, parseIntent } from '../parseIntent';
import { saveMessage } from './queries';

type Submission = { messageId: string; question: string; intentToComplete?: CreationIntent };

/** Answers questions, and remembers a request that still lacks a date or a title. */
export function useConversation() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const [draft, setDraft] = useState('');
  const [incompleteIntent, setIncompleteIntent] = useState<CreationIntent>();

  const mutation = useMutation({
    mutationFn: async ({ messageId, question, intentToComplete }: Submission) => {
      const options = { now: new Date(), locale: formatter.locale };
      const intent = intentToComplete
        ? completeIntent(intentToComplete, question, options)
        : parseIntent(question, options);
      const reply = await answerIntent(intent, { t, formatter, profile, factId: messageId });
      await saveMessage(messageId, { question, answer: reply.answer });
      return reply;
    },
  });

  function askQuestion(question: string, intentToComplete?: CreationIntent) {
    if (mutation.isPending) return;
    // A retry keeps its ID, so that a lost response cannot create a second reminder.
    const isRetry = mutation.isError && mutation.variables.question === question;
    mutation.mutate(
      {
        question,
        intentToComplete,
        messageId: isRetry ? mutation.variables.messageId : randomUUID(),
      },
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
    askQuestion(draft.trim(), incompleteIntent);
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
