import type { dates as english } from '@/locales/en/dates';

export const dates: typeof english = {
  timeZone: 'hora de {{city}}',
  cities: {
    Canary: 'Canarias',
    Lisbon: 'Lisboa',
    London: 'Londres',
    Paris: 'París',
    Rome: 'Roma',
    'New York': 'Nueva York',
    'Mexico City': 'Ciudad de México',
  },
  yesterday: 'ayer',
  today: 'hoy',
  tomorrow: 'mañana',
  dayInSentence: 'el {{day}}',
  dayAtTime_one: '{{day}} a la {{time}}',
  dayAtTime_other: '{{day}} a las {{time}}',
  justNow: 'ahora mismo',
  minutesAgo: 'hace {{count}} min',
  hoursAgo: 'hace {{count}} h',
  daysAgo_one: 'hace {{count}} día',
  daysAgo_other: 'hace {{count}} días',
};
