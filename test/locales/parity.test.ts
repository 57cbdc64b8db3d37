import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@/domain/language';

/** CLDR cardinal plural categories. */
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  ur: ['one', 'other'],
  fa: ['one', 'other'],
  fr: ['one', 'many', 'other'],
  tr: ['one', 'other'],
  id: ['other'],
};

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(fileName) {
  return new Map(flattenMessages(JSON.parse(readFileSync(`locales/${fileName}.json`, 'utf8'))));
}

function listPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? []).sort();
}

const english = readMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  test('has the English keys, with its own plural forms', () => {
    const expectedKeys = [...english.keys()]
      .filter((key) => !key.endsWith('_one'))
      .flatMap((key) =>
        key.endsWith('_other')
          ? PLURAL_CATEGORIES[language].map((category) => key.replace(/other$/, category))
          : key,
      );
    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders', () => {
    for (const [key, text] of messages) {
      // The Arabic singular and dual express the count in the noun.
      if (language === 'ar' && /_(one|two)$/.test(key)) continue;
      const expected = listPlaceholders(english.get(key.replace(/_\w+$/, '_other')));
      expect([key, listPlaceholders(text)]).toEqual([key, expected]);
    }
  });

  test('uses only the digits 0-9', () => {
    expect(
      [...messages.values()].filter((text) => /[\u0660-\u0669\u06F0-\u06F9]/.test(text)),
    ).toEqual([]);
  });

  test('has every iOS permission text', () => {
    expect([...readMessages(`ios/${language}`).keys()]).toEqual([...readMessages('ios/en').keys()]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no untranslated sentence',
  (language) => {
    const untranslated = [...readMessages(language)].filter(
      ([key, text]) => text.split(' ').length > 2 && text === english.get(key),
    );
    expect(untranslated).toEqual([]);
  },
);
