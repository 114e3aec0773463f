import { createInstance } from 'i18next';

import type { Language } from '@expiry/core';

import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import it from './it.json';
import ja from './ja.json';
import pl from './pl.json';
import uk from './uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, object> = { en, de, es, fr, hi, it, ja, pl, uk };

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  it: 'Italiano',
  ja: '日本語',
  pl: 'Polski',
  uk: 'Українська',
};

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Left unsaid, these are guessed again for every key.
  keySeparator: '.',
  nsSeparator: ':',
  // Text components show users' text as it is, with no markup to escape.
  interpolation: { escapeValue: false },
});
