export const rehearsal = {
  title: 'Try it',
  subtitle: 'A private rehearsal. Nothing is sent.',
  tryFirst: 'Try it first',
  private: 'Only you see this',
  writeAs: 'Write as',
  roles: {
    public: {
      name: 'Stranger',
      asker: 'A stranger',
      title: 'Ask as a stranger',
      hears: 'It answers only from what everyone may hear, and shows the notes it used.',
    },
    followers: {
      name: 'Follower',
      asker: 'A follower',
      title: 'Ask as a follower',
      hears: 'It also uses your notes for followers. Anyone can follow you.',
    },
    close_friends: {
      name: 'Close friend',
      asker: 'A close friend',
      title: 'Ask as a close friend',
      hears: 'It uses all that it knows, your notes for close friends included.',
    },
  },
  notAnswered: 'In real chats this person gets no reply: it answers {{audience}} only.',
  writing: 'Your Digital Self is writing',
  needsYou: 'It would leave this one to you',
  silent: 'It would leave this unanswered.',
  askAgain: 'Ask again',
  offline: 'You’re offline. Connect to try it.',
};
