import { defineMessages } from '../defineMessages';

export const security = defineMessages({
  en: {
    contact_taken: 'That belongs to another Tidewire account.',
    contact_unchanged: 'That’s already on your account.',
    frozen_by_staff: 'Only Tidewire support can unfreeze your account.',
    recovery_code_incorrect: 'That recovery code isn’t right, or it was already used.',
    reset_code_required: 'That took too long. Ask for a new code.',
  },
  de: {
    contact_taken: 'Diese Angabe gehört zu einem anderen Tidewire-Konto.',
    contact_unchanged: 'Diese Angabe ist schon in deinem Konto hinterlegt.',
    frozen_by_staff: 'Nur der Tidewire-Support kann dein Konto entsperren.',
    recovery_code_incorrect: 'Der Notfallcode stimmt nicht oder wurde schon verwendet.',
    reset_code_required: 'Das hat zu lange gedauert. Fordere einen neuen Code an.',
  },
});
