import { defineMessages } from '../defineMessages';

export const files = defineMessages({
  en: {
    file_too_large: 'This file is too large. You can send files of up to 50 MB.',
    file_empty: 'This file is empty. Pick another one.',
    file_not_found: 'This file is no longer available.',
    file_not_photo: 'We can’t use this picture. Pick a JPEG or PNG photo.',
    file_quota_exceeded: 'You’ve reached today’s limit for sending files. Try again tomorrow.',
  },
  de: {
    file_too_large: 'Diese Datei ist zu groß. Du kannst Dateien bis 50 MB senden.',
    file_empty: 'Diese Datei ist leer. Wähle eine andere.',
    file_not_found: 'Diese Datei ist nicht mehr verfügbar.',
    file_not_photo: 'Dieses Bild können wir nicht verwenden. Wähle ein JPEG- oder PNG-Foto.',
    file_quota_exceeded: 'Du hast dein Tageslimit für Dateien erreicht. Versuche es morgen wieder.',
  },
});
