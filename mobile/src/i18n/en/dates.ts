export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  formats: { time: 'H:mm', date: 'D MMM', fullDate: 'D MMM YYYY' },
};
