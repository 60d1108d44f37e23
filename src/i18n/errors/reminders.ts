import { defineMessages } from '../defineMessages';

export const reminders = defineMessages({
  en: {
    fact_limit_reached: 'You can keep up to {{limit}} dates. Delete one that you no longer need.',
    reminder_dismissed: 'This reminder was already dismissed.',
  },
  de: {
    fact_limit_reached:
      'Du kannst bis zu {{limit}} Termine speichern. Lösche einen, den du nicht mehr brauchst.',
    reminder_dismissed: 'Diese Erinnerung wurde bereits verworfen.',
  },
});
