import { defineMessages } from '../defineMessages';

export const chat = defineMessages({
  en: { send: 'Send', muted: 'Muted', unreadCount: '{{amount}} unread' },
  de: { send: 'Senden', muted: 'Stummgeschaltet', unreadCount: '{{amount}} ungelesen' },
});
