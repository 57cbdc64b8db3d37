// Hermes has no Intl.PluralRules, without which i18next silently drops four of Arabic's six forms.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { memoize } from '@/domain/memoize';
import en from './en.json';

const FILES: Record<Language, () => Promise<{ default: object }>> = {
  en: async () => ({ default: en }),
  ar: () => import('./ar.json'),
  ur: () => import('./ur.json'),
  fa: () => import('./fa.json'),
  fr: () => import('./fr.json'),
  tr: () => import('./tr.json'),
  id: () => import('./id.json'),
};

/** Each language has an instance of its own, so that a sync under way keeps to one language. */
export const loadLanguage = memoize(async (language: Language): Promise<i18n> => {
  const instance = createInstance();
  await instance.init({
    lng: language,
    resources: { [language]: { translation: (await FILES[language]()).default } },
    interpolation: { escapeValue: false },
  });
  return instance;
});

/** Caches texts without parameters, because i18next resolves the key again on every call. */
export function createCachedTranslator({ t }: i18n): TFunction {
  const translate = t as (key: string, options?: object) => string;
  const getStaticText = memoize((key: string) => translate(key));
  return ((key: string, options?: object) =>
    options ? translate(key, options) : getStaticText(key)) as TFunction;
}
