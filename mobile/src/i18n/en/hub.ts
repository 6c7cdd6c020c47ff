const average = '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}';

export const hub = {
  views: { label: 'What to show', mine: 'My Self', hub: 'Hub' },
  search: 'Search agents',
  category: 'Category',
  categories: {
    all: 'All',
    experts: 'Experts',
    creators: 'Creators',
    characters: 'Characters',
    friends: 'Friends',
  },
  by: 'by {{name}}',
  free: 'Free',
  each: '{{price, number}} each',
  price_zero: 'Free',
  price_one: '{{count}} credit a message',
  price_other: '{{count, number}} credits a message',
  rating_zero: 'No ratings yet',
  rating_one: `${average} · {{count}} rating`,
  rating_other: `${average} · {{count, number}} ratings`,
  offline: 'You’re offline. Prices may have changed.',
  empty: {
    search: {
      title: 'No agents match',
      message: 'Try another name or topic.',
      action: 'Show all agents',
    },
    friends: {
      title: 'No friends here yet',
      message: 'The Digital Selves of people you follow show up here.',
      action: 'Find people',
    },
    category: {
      title: 'Nobody here yet',
      message: 'No Digital Self is listed in this category.',
      action: 'Show all agents',
    },
    all: {
      title: 'The Hub is quiet',
      message: 'Digital Selves show up here once their owners open them to chat.',
      action: 'Find people',
    },
  },
};
