import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

/** BCP 47 tags, most preferred first. */
export function deviceLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}

export function deviceRegion(): string | undefined {
  return getCountry();
}

export function deviceTimeZone(): string {
  return getTimeZone();
}
