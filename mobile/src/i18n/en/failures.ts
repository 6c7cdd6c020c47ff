export const failures = {
  unreachable: 'We can’t reach Meanwhile. Check your connection and try again.',
  fileNotKept: 'The file is no longer on this phone, or there is no room to keep it.',
  unexpected: 'That didn’t work. Please try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Meanwhile couldn’t show this screen. Your messages are safe.',
  wishes: {
    readMark: 'A chat couldn’t be marked as read. {{reason}}',
    storySeen: 'A story couldn’t be marked as seen. {{reason}}',
    like: 'Your like didn’t change. {{reason}}',
    save: 'Your saved posts didn’t change. {{reason}}',
    repost: 'Your repost didn’t change. {{reason}}',
    follow: 'Who you follow didn’t change. {{reason}}',
  },
};
