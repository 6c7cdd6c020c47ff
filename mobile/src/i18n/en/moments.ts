export const moments = {
  one: 'Moment',
  by: 'Moment by {{name}}',
  play: 'Play Moment by {{name}}',
  playCaptioned: 'Play Moment by {{name}}: {{text}}',
  next: 'Next Moment',
  previous: 'Previous Moment',
  mute: 'Turn sound off',
  unmute: 'Turn sound on',
  create: 'New Moment',
  offline: 'You’re offline.',
  cutOff: 'This will play when you’re back online.',
  empty: {
    title: 'No Moments yet',
    own: 'Film a few seconds of your day, then add music, words and stickers.',
    action: 'Make a Moment',
  },
};
