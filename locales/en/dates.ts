export const dates = {
  timeZone: '{{city}} time',
  /** By the last segment of a time zone's identifier. Any other segment is shown as it is. */
  cities: {
    Canary: 'Canary Islands',
    Lisbon: 'Lisbon',
    London: 'London',
    Paris: 'Paris',
    Rome: 'Rome',
    'New York': 'New York',
    'Mexico City': 'Mexico City',
  },
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  dayInSentence: '{{day}}',
  dayAtTime_one: '{{day}} at {{time}}',
  dayAtTime_other: '{{day}} at {{time}}',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
};
