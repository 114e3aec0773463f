import type { TFunction } from 'i18next';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@expiry/core';

import { showLanguage } from '../device/page-language';
import { selectLanguage, useAppSelector } from '../store/state';
import { createFormats } from './formats';
import { i18n } from './i18n';

/** Everything that turns data into the user's words, rebuilt when any of its inputs changes. */
export interface Wording extends ReturnType<typeof createFormats> {
  t: TFunction;
  /** The app's language with the device's region. */
  locale: string;
  today: Day;
  timeZone: string;
}

const WordingContext = createContext<Wording | null>(null);

export function WordingProvider({ children }: { children: ReactNode }) {
  const language = useAppSelector(selectLanguage);
  const region = useAppSelector(state => state.device.region);
  const today = useAppSelector(state => state.device.today);
  const timeZone = useAppSelector(state => state.device.timeZone);
  const { t } = useTranslation('translation', { i18n, lng: language });
  const locale = region === null ? language : `${language}-${region}`;
  const wording = useMemo(
    () => ({ t, locale, today, timeZone, ...createFormats(t, locale, today) }),
    [t, locale, today, timeZone],
  );
  useEffect(() => showLanguage(language), [language]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('No WordingProvider is above this component');
  return wording;
}
