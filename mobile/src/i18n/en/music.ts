export const music = {
  none: { title: 'No music', mood: 'Your clip’s own sound' },
  tracks: {
    daybreak: { title: 'Daybreak', mood: 'Bright strings and bells' },
    kiln: { title: 'Kiln', mood: 'Warm, unhurried keys' },
    harbour: { title: 'Harbour', mood: 'An easy guitar' },
    market: { title: 'Market', mood: 'A lively marimba' },
    lanterns: { title: 'Lanterns', mood: 'An evening music box' },
    drift: { title: 'Drift', mood: 'Slow and weightless' },
  },
};
