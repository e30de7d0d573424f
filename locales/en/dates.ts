export const dates = {
  timeZone: '{{city}} time',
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
