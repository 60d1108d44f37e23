import { defineMessages } from '../defineMessages';

export const chat = defineMessages({
  en: {
    message_too_long: 'A message can have up to {{maxLength, number}} characters.',
    message_not_editable: 'This message can’t be changed.',
    self_chat: 'That’s you. Choose someone else.',
    group_full: 'A group can have up to {{maxMemberCount}} members.',
    group_owner_required: 'Only the group’s owner can do this.',
    user_blocked: 'You’ve blocked this person. Unblock them first.',
    recipient_unavailable: 'This person can’t be reached on Tidewire.',
  },
  de: {
    message_too_long: 'Eine Nachricht darf bis zu {{maxLength, number}} Zeichen haben.',
    message_not_editable: 'Diese Nachricht lässt sich nicht ändern.',
    self_chat: 'Das bist du. Wähle jemand anderen.',
    group_full: 'Eine Gruppe kann bis zu {{maxMemberCount}} Mitglieder haben.',
    group_owner_required: 'Das kann nur der Admin der Gruppe.',
    user_blocked: 'Du hast diese Person blockiert. Hebe zuerst die Blockierung auf.',
    recipient_unavailable: 'Diese Person ist bei Tidewire nicht erreichbar.',
  },
});
