// Removes the built-ins that Node has and Hermes lacks, so that code relying
// on one fails in the native test projects as it would on a phone.
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_INTL_MEMBERS) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Map, 'groupBy');
