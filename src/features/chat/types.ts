import type { Schemas } from '@/services/api';

export type Chat = Schemas['Chat'];
export type ChatMessage = Schemas['ChatMessage'];
