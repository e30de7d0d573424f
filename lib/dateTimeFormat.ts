// @date-fns/tz needs `timeZoneName: 'longOffset'` and every IANA zone name.
// Hermes' Intl.DateTimeFormat provides neither reliably, so it is replaced.
// The polyfill's default zone is UTC: always pass `timeZone`, and read the
// device's zone from expo-localization.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
