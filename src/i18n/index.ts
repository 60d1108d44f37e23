import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/services/api';
import { usePreferencesStore } from '@/store/preferencesStore';

import * as errorGroups from './errors';
import * as messageGroups from './messages';

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
type TranslatedErrorCode = KeysOfUnion<(typeof errorGroups)[keyof typeof errorGroups]['en']>;
type Messages = { [Name in keyof typeof messageGroups]: (typeof messageGroups)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages; errors: Record<TranslatedErrorCode, string> };
  }
}

const LANGUAGES: Language[] = ['en', 'de'];

function collectResources(language: Language) {
  return {
    translation: Object.fromEntries(
      Object.entries(messageGroups).map(([name, group]) => [name, group[language]]),
    ),
    errors: Object.fromEntries(
      Object.values(errorGroups).flatMap((group) => Object.entries(group[language])),
    ),
  };
}

/** Returns the user's choice, or else the first supported language of the device. */
export function getLanguage(): Language {
  const { language } = usePreferencesStore.getState();
  if (language !== 'system') return language;
  const deviceLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return deviceLanguages[0] ?? 'en';
}

export const i18n = createInstance();

export function startLocalization(): void {
  void i18n.use(initReactI18next).init({
    lng: getLanguage(),
    fallbackLng: 'en',
    resources: { en: collectResources('en'), de: collectResources('de') },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, namespace, key) =>
      console.error(`missing translation: ${namespace}:${key}`),
  });
  usePreferencesStore.subscribe(() => {
    if (getLanguage() !== i18n.language) void i18n.changeLanguage(getLanguage());
  });
}
