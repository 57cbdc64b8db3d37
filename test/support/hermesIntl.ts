// Hermes has only Collator, DateTimeFormat and NumberFormat, so tests run without the rest.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}
