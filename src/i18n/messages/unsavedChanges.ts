import { defineMessages } from '../defineMessages';

export const unsavedChanges = defineMessages({
  en: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    discard: 'Discard',
  },
  de: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
  },
});
